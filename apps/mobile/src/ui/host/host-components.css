/* Text, chart labels and date inputs inherit it. */
body {
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}

/* React Native's defaults. `:where` has no specificity, so a component's `style` overrides them. */

:where(.box, .button) {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  box-sizing: border-box;
  min-width: 0;
  min-height: 0;
  border: 0 solid;
}

:where(.button) {
  position: relative;
  /* Otherwise a change of opacity creates a stacking context, which needs a layout. */
  z-index: 0;
  margin: 0;
  padding: 0;
  background-color: transparent;
  font: inherit;
  cursor: pointer;
  touch-action: manipulation;
}

.button:active,
.button:disabled {
  opacity: 0.55;
}

.button:disabled {
  cursor: default;
}

:where(.text) {
  box-sizing: border-box;
  margin: 0;
  white-space: pre-wrap;
  unicode-bidi: plaintext;
}

:where(.text .text) {
  white-space: inherit;
  unicode-bidi: normal;
}

:where(.lines-1) {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

:where(.lines-2, .lines-3, .lines-4) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  max-width: 100%;
  overflow: clip;
  text-overflow: ellipsis;
}

.lines-2 {
  -webkit-line-clamp: 2;
}

.lines-3 {
  -webkit-line-clamp: 3;
}

.lines-4 {
  -webkit-line-clamp: 4;
}

.glyph {
  flex: none;
  overflow: visible;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
