.preview {
  --accent: light-dark(#1268bc, #6db8ff);
  --control: light-dark(#f1f0f9, #2a2845);
  --secondary: light-dark(#565380, #a9a7c9);
  --surface: light-dark(#ffffff, #1e1c33);

  background: linear-gradient(135deg, light-dark(#e7e0f7, #19142e), light-dark(#dce8f7, #0c1626));
  color: light-dark(#1d1a49, #f3f2fc);
  column-gap: clamp(12px, 3vw, 40px);
  display: grid;
  font-size: 14px;
  grid-template: 'settings device reminders' 100vh / minmax(0, 320px) auto minmax(0, 320px);
  justify-content: center;
  line-height: 20px;
  padding: 0 12px;
}

.device {
  align-self: center;
  grid-area: device;
  height: calc(864px * var(--scale));
  width: calc(410px * var(--scale));
}

.device iframe {
  background: #0b0a14;
  border: 10px solid #0b0a14;
  border-radius: 58px;
  box-shadow: 0 0 0 2px #4a4766, 0 24px 60px #1d1a4950;
  height: 844px;
  transform: scale(var(--scale));
  transform-origin: 0 0;
  width: 390px;
  position: absolute;
}

.panel {
  align-self: center;
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  gap: 10px;
  height: min(100%, 896px);
  overflow-y: auto;
  padding: 16px 0;
}

.settings-panel {
  grid-area: settings;
}

.reminders-panel {
  grid-area: reminders;
}

@media (max-width: 999px) {
  .preview {
    grid-template: 'device reminders' 55vh 'device settings' 45vh / auto minmax(0, 320px);
  }
}

.panel header {
  padding: 0 16px 4px;
}

.panel h1 {
  font-size: 28px;
  letter-spacing: -0.4px;
  line-height: 36px;
  margin: 0;
}

.panel h2 {
  font-size: 15px;
  font-weight: 600;
  margin: 0;
}

.panel :is(p, small) {
  color: var(--secondary);
  font-size: 13px;
  line-height: 18px;
  margin: 0;
}

.panel strong {
  font-weight: 600;
}

.panel time {
  font-size: 24px;
  font-weight: 500;
  line-height: 30px;
}

.panel section {
  background: var(--surface);
  border-radius: 20px;
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 14px 16px;
}

.panel label {
  align-items: center;
  cursor: pointer;
  display: flex;
  gap: 12px;
  justify-content: space-between;
}

.panel :is(button, select) {
  background: var(--control);
  border: 0;
  border-radius: 17px;
  color: inherit;
  cursor: pointer;
  font-size: 13px;
  font-weight: 500;
  min-height: 34px;
  min-width: 0;
  padding: 0 10px;
}

.panel button:hover {
  filter: brightness(0.96);
}

.panel button:active {
  scale: 0.98;
}

.panel button:disabled {
  cursor: default;
  opacity: 0.5;
}

.panel .primary {
  background: linear-gradient(110deg, #7a3fd8, #1f72c8);
  color: white;
  min-height: 38px;
  border-radius: 19px;
}

.panel input {
  appearance: none;
  background: radial-gradient(circle, white 9px, transparent 9.5px) left / 24px no-repeat
    light-dark(#c4c2da, #4a4766);
  border-radius: 12px;
  cursor: pointer;
  flex: none;
  height: 24px;
  margin: 0;
  transition: background 150ms;
  width: 40px;
}

.panel input:checked {
  background-color: var(--accent);
  background-position: right;
}

.panel ol {
  list-style: none;
  margin: 0;
  max-height: 260px;
  overflow-y: auto;
  padding: 0;
}

.panel li {
  border-top: 1px solid var(--control);
  display: grid;
  padding: 8px 0;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.buttons > * {
  flex: auto;
}

.buttons > select {
  flex: 1;
}

.notification {
  background: var(--control);
  border-radius: 16px;
  padding: 10px;
  position: relative;
}

.notification .content {
  background: none;
  border-radius: 6px;
  display: grid;
  font-size: 14px;
  font-weight: 400;
  gap: 2px;
  overflow-wrap: anywhere;
  padding: 0 24px 8px 2px;
  text-align: left;
  width: 100%;
}

.notification .dismiss {
  font-size: 18px;
  position: absolute;
  right: 2px;
  top: 2px;
}

.notification .buttons button {
  background: var(--surface);
  color: var(--accent);
}
