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

#root {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

.preview {
  display: flex;
  flex: 1;
  gap: 48px;
  align-items: center;
  justify-content: center;
  min-height: 0;
  padding: 16px;
  color: light-dark(#16262a, #e8f0f0);
  color-scheme: light dark;
  background: light-dark(#dedbd3, #222b2d);
  font:
    15px Manrope-Regular,
    sans-serif;
}

.preview iframe {
  max-height: calc(100% - 20px);
  border: 10px solid #0b1113;
  border-radius: 36px;
  box-shadow: 0 16px 48px #0004;
}

.preview aside {
  display: grid;
  gap: 16px;
  width: 260px;
  max-height: 100%;
  overflow-y: auto;
}

.preview h1 {
  margin: 0;
  font:
    20px Manrope-Bold,
    sans-serif;
}

.preview fieldset {
  display: grid;
  gap: 10px;
  margin: 0;
  padding: 12px;
  border: 1px solid #7c8c91;
  border-radius: 12px;
}

.preview legend {
  font-family: Manrope-Bold, sans-serif;
}

.preview label {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
}

.preview :is(button, select) {
  padding: 6px 8px;
  font: inherit;
}

.preview a {
  color: light-dark(#0f5c63, #7fd1cb);
}
