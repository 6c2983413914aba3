@font-face {
  font-family: Figtree-Regular;
  src: url('../src/assets/fonts/Figtree-Regular.ttf');
}
@font-face {
  font-family: Figtree-Medium;
  src: url('../src/assets/fonts/Figtree-Medium.ttf');
}
@font-face {
  font-family: Figtree-SemiBold;
  src: url('../src/assets/fonts/Figtree-SemiBold.ttf');
}
@font-face {
  font-family: Figtree-Bold;
  src: url('../src/assets/fonts/Figtree-Bold.ttf');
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

#root {
  display: flex;
  overflow: hidden;
}

/* A phone draws no scrollbar gutter, and text fields draw their own focus ring. */
* {
  scrollbar-width: none;
}

#root input[dir],
#root textarea {
  outline: none;
}

/* react-native-safe-area-context measures the insets from this element's padding. */
body > div[style*='safe-area-inset'] {
  padding-top: var(--inset-top, env(safe-area-inset-top)) !important;
  padding-bottom: var(--inset-bottom, env(safe-area-inset-bottom)) !important;
}

html.framed {
  --inset-top: 47px;
  --inset-bottom: 24px;
}

/* Approximates a phone's large text setting, which does not scale icons or tab labels. */
/* Screenshots set --max-text-size from a text's maxFontSizeMultiplier. */
html.large-text [dir] {
  text-size-adjust: var(--max-text-size, 200%);
}

.date-time-picker {
  width: 260px;
  padding: 20px;
  border: 0;
  border-radius: 24px;
  color-scheme: light dark;
  font: 16px Figtree-SemiBold;
}

.date-time-picker::backdrop {
  background: rgb(11 16 24 / 55%);
}

.date-time-picker form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

.date-time-picker :is(input, button) {
  height: 48px;
  padding: 0 14px;
  border: 1px solid #8792a2;
  border-radius: 12px;
  background: none;
  font: inherit;
}

.date-time-picker input {
  grid-column: span 2;
}

.date-time-picker [type='submit'] {
  border: 0;
  background: #1667d9;
  color: #fff;
}

/* An inactive screen keeps its layout, as on a phone. Under `display: none`, FlashList measures
   every row as 0 high and renders the whole list. */
#root div[style*='display: none']:has(> [aria-hidden='true']) {
  display: flex !important;
  visibility: hidden;
}
