@font-face {
  font-family: Inter-Regular;
  src: url('../assets/bundled/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/bundled/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  background: #08080a;
  color: #fff;
  font:
    14px/1.4 Inter-Regular,
    sans-serif;
}
#root {
  display: flex;
}
.phone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
}

/* The browser's own input lies over the field's face, and shows while it has focus. */
.picker {
  position: relative;
}
.picker input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  padding: 0 15px;
  border: 2px solid light-dark(#0065d6, #4492ff);
  border-radius: 14px;
  outline: none;
  background: light-dark(#fff, #1e1e1e);
  font: 16px Inter-Regular;
  opacity: 0;
  cursor: pointer;
}
.picker input:focus {
  opacity: 1;
}

.simulator {
  display: none;
  color-scheme: dark;
}
.simulator h2,
.simulator h3,
.share h2,
.simulator strong {
  margin: 0;
  font-family: Inter-SemiBold;
  font-weight: normal;
}
.simulator h3 {
  margin-top: 8px;
  color: #aaa;
  font-size: 14px;
}
.simulator p,
.simulator ul {
  margin: 0;
  padding: 0;
}
.simulator ul {
  flex: none;
  display: grid;
  gap: 8px;
  list-style: none;
}
.simulator ul:empty::after {
  content: 'None';
  color: #939393;
}
.simulator li {
  display: grid;
  gap: 4px;
  padding: 12px;
  border-radius: 12px;
  background: #1e1e1e;
  overflow-wrap: anywhere;
}
.simulator li time {
  color: #79b4ff;
}
.simulator label {
  display: flex;
  align-items: center;
  gap: 8px;
}
.simulator input {
  width: 24px;
  height: 24px;
  margin: 0;
  accent-color: #0071ee;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.simulator button,
.share button {
  padding: 8px 12px;
  border: 0;
  border-radius: 10px;
  background: #2c2c2c;
  color: #fff;
  font: inherit;
  cursor: pointer;
}
.simulator button.alert {
  display: grid;
  gap: 4px;
  padding: 0 0 4px;
  background: none;
  text-align: left;
}

.share {
  width: min(360px, 100vw - 72px);
  padding: 20px;
  border: 0;
  border-radius: 20px;
  background: #1e1e1e;
  color: #fff;
}
.share::backdrop {
  background: #000b;
}
.share pre {
  max-height: 55vh;
  overflow: auto;
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.share button {
  flex: 1;
  min-height: 48px;
}

@media (min-width: 800px) {
  #root {
    align-items: center;
    justify-content: center;
    gap: 32px;
  }
  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 40px);
    border: 8px solid #2c2c2c;
    border-radius: 32px;
  }
  .simulator {
    display: flex;
    flex-direction: column;
    gap: 8px;
    width: 340px;
    height: min(844px, 100vh - 40px);
    overflow-y: auto;
  }
}
