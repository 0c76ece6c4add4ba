:root {
  color-scheme: light dark;
}
html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body {
  background: light-dark(#f3f6fb, #090b13);
}
#root {
  display: flex;
}

/* A phone has no scroll bars and no focus rings. */
* {
  scrollbar-width: none;
  outline: none;
}

/* react-native-web draws a Material 2 switch. These rules give it the shape of the iOS one. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}
div:has(> input[role='switch']) > div:first-child {
  height: 100% !important;
  border-radius: 16px !important;
}
div:has(> input[role='switch']) > div:nth-child(2) {
  top: 2px;
  width: 27px !important;
  height: 27px !important;
  margin-left: 2px !important;
  background: #fff !important;
}
div:has(> input[role='switch']:checked) > div:nth-child(2) {
  margin-left: -29px !important;
}

.desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: light-dark(#dde3ee, #1a1d29);
}
.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #000;
  border-radius: 56px;
  box-shadow: 0 24px 80px #0006;
}

#dev-panel {
  width: 320px;
  max-height: calc(100vh - 48px);
  overflow-y: auto;
  font:
    13px/1.4 system-ui,
    sans-serif;
  color: light-dark(#0a1120, #eef2fc);
}
#dev-panel section {
  display: grid;
  gap: 8px;
  margin-bottom: 10px;
  padding: 12px 14px;
  border-radius: 12px;
  background: light-dark(#fff, #121627);
}
#dev-panel h2 {
  margin: 0;
  font-size: 12px;
  letter-spacing: 0.5px;
  text-transform: uppercase;
  opacity: 0.7;
}
#dev-panel p,
#dev-panel pre {
  margin: 0;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
#dev-panel label,
#dev-panel .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
#dev-panel :is(button, select, input:not([type='checkbox'])) {
  max-width: 190px;
  padding: 5px 10px;
  border: 0;
  border-radius: 8px;
  background: light-dark(#e7edf6, #1b2138);
  color: inherit;
  font: inherit;
}
#dev-panel button {
  cursor: pointer;
}
#dev-panel :focus-visible {
  outline: 2px solid #3ddcff;
}
