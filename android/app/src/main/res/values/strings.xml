<resources>
    <string name="app_name">Nightjar</string>
</resources>
