@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: url('/roboto-400.woff2');
}

@font-face {
  font-family: Roboto;
  font-weight: 500;
  src: url('/roboto-500.woff2');
}

@font-face {
  font-family: Roboto;
  font-weight: 600;
  src: url('/roboto-600.woff2');
}

@font-face {
  font-family: Roboto;
  font-weight: 700;
  src: url('/roboto-700.woff2');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  background: light-dark(#f7f6fb, #12111f);
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* The font stack of react-native-web would choose the computer's system font. */
#root * {
  font-family: Roboto, sans-serif;
  scrollbar-width: none;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body > div[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

/* StatusBar does nothing in react-native-web, so the bars contrast with whatever is behind them. */
.system-bar {
  backdrop-filter: grayscale(1) contrast(100) invert(1);
  pointer-events: none;
  position: fixed;
}

.status-bar {
  font-size: 16px;
  font-weight: 600;
  height: 47px;
  mask: url(#status-bar-mask);
  top: 0;
  width: 100%;
}

.home-bar {
  border-radius: 3px;
  bottom: 8px;
  height: 5px;
  left: calc(50% - 67px);
  width: 134px;
}

.wheel-picker {
  display: flex;
  flex-shrink: 0;
  height: 200px;
  justify-content: center;
  position: relative;
}

.wheel-picker input {
  height: 1px;
  opacity: 0;
  pointer-events: none;
  position: absolute;
  width: 1px;
}

.wheel-selection {
  border-radius: 10px;
  height: 36px;
  inset: 82px 0 auto;
  position: absolute;
}

.wheel {
  border-radius: 10px;
  cursor: grab;
  font-size: 21px;
  mask: linear-gradient(transparent, black 40%, black 60%, transparent);
  outline-offset: -2px;
  position: relative;
  touch-action: none;
  user-select: none;
}

.wheel-row {
  inset: 83px 0 auto;
  line-height: 34px;
  opacity: 0.5;
  position: absolute;
  text-align: center;
  white-space: nowrap;
}

.wheel-row.selected {
  opacity: 1;
}

/* As on the phone, the rows are not text that a query for the screen's own text could match. */
.wheel-row::before {
  content: attr(data-text);
}
