@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  height: 100%;
  color-scheme: light dark;
  font-family: system-ui, sans-serif;
}

body {
  display: flex;
  justify-content: center;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: clip;
  isolation: isolate;
}

/* A browser scrolls even hidden overflow to a focused input; a phone does not. */
#app [style*='overflow: hidden'] {
  overflow: clip !important;
}

/* The size of a phone's own back button. */
#app [aria-label$=', back'] {
  align-items: center;
  justify-content: center;
  min-width: 44px;
  min-height: 44px;
  margin: 0;
}

/* A phone shows focus with its caret and keyboard. */
#app input {
  outline: none;
}

.waiting {
  margin: auto;
  padding: 24px;
  text-align: center;
}

.waiting h1 {
  font-size: 20px;
}

.toggle {
  position: fixed;
  z-index: 1;
  top: 10px;
  right: 6px;
  width: 44px;
  height: 44px;
  border: 0;
  background: none;
  color: inherit;
}

/* A tall sheet has its own buttons in this corner. */
body:has([role='dialog']) .toggle {
  display: none;
}

.toggle span {
  font: 22px MaterialDesignIcons;
}

.toggle b {
  position: absolute;
  top: 0;
  right: 0;
  padding: 1px 6px;
  border-radius: 10px;
  background: #b3261e;
  color: #fff;
}

.controls {
  position: fixed;
  inset: 0;
  padding: 0 16px 16px;
  overflow: auto;
  background: Canvas;
  font-size: 14px;
}

.controls button {
  min-height: 44px;
  margin: 0 6px 6px 0;
  padding: 0 12px;
  font: inherit;
}

.controls label {
  display: block;
  padding: 6px 0;
}

.controls ul {
  padding-left: 18px;
}

.notification {
  margin-bottom: 8px;
  padding: 0 12px 6px;
  border: 1px solid GrayText;
  border-radius: 10px;
}

@media (min-width: 800px) {
  #app {
    flex: 0 0 390px;
    outline: 1px solid GrayText;
  }

  .controls {
    position: static;
    box-sizing: border-box;
    width: 400px;
    height: 100%;
    padding-left: 32px;
  }
}
