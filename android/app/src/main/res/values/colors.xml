<resources>
    <color name="page">#121212</color>
    <color name="accent">#0071EE</color>
    <color name="icon_ground">#121E37</color>
</resources>
