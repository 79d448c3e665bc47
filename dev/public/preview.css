html {
  height: 100%;
  color-scheme: light dark;
  background: light-dark(#e7e5e4, #26262b);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

/* The body is the phone's screen. Its transform makes modals position themselves inside it. */
body {
  height: 100%;
  margin: 0;
  transform: translateZ(0);
  user-select: none;
}

#root {
  display: flex;
  height: 100%;
  overflow: clip;
}

.loading-message {
  margin: auto;
  padding: 24px;
  text-align: center;
}

/* Android draws no focus outline around a text field. */
body > div :is(input, textarea) {
  outline: none;
}

#simulator :is(button, select, input) {
  font: inherit;
}

#simulator :is(button, select, dialog input) {
  padding: 7px 13px;
  border: 1px solid light-dark(#d6d3d1, #52525b);
  border-radius: 18px;
  background: Canvas;
  cursor: pointer;
}

#simulator dialog {
  padding: 24px;
  border: none;
  border-radius: 24px;
}

#simulator dialog form {
  display: grid;
  gap: 16px;
}

.foreground-app {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 16px;
  background: Canvas;
}

/* Covers the app, its sheets and other apps. The control panel lies outside the body's box. */
.grayscale-filter {
  position: fixed;
  inset: 0;
  z-index: 10001;
  backdrop-filter: grayscale(1);
  pointer-events: none;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 8px;
}

.notification {
  margin-bottom: 8px;
  padding: 12px;
  border-radius: 14px;
  background: Canvas;
}

.notification p {
  margin: 2px 0 8px;
}

.control-panel h2 {
  margin: 20px 0 8px;
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

@media (min-width: 860px) {
  html {
    display: grid;
    place-content: center;
  }

  body {
    width: 412px;
    height: min(915px, 100vh - 32px);
    margin-right: 400px;
    box-shadow: 0 0 0 8px #111113;
    border-radius: 28px;
  }

  #root,
  .foreground-app,
  .grayscale-filter,
  [aria-modal] {
    overflow: clip;
    border-radius: 28px;
  }

  .control-panel {
    position: absolute;
    inset: 0 auto 0 calc(100% + 40px);
    width: 360px;
    overflow-y: auto;
  }
}
