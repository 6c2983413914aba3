@font-face {
  font-family: Figtree;
  font-weight: 300 900;
  font-display: swap;
  src: url('fonts/figtree-latin.woff2') format('woff2');
}

:root {
  --background: #f6f8fb;
  --surface: #fff;
  --border: #e1e5e9;
  --field-border: #c3cad4;
  --text: #17202c;
  --text-secondary: #586474;
  --primary: #1667d9;
  --on-primary: #fff;
  --primary-tint: #e8f0fe;
  --warning: #9a4a00;
  --warning-fill: #f58a1f;
  --on-warning-fill: #17202c;
  --warning-tint: #fff1e0;
  --success: #16753c;
  --success-tint: #e4f5ea;
  --error: #c2283a;
  --error-tint: #fdecee;
  --shadow: 0 2px 8px rgb(23 32 44 / 8%);
  --gutter: 20px;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #111418;
    --surface: #1c2027;
    --border: #303641;
    --field-border: #48505e;
    --text: #f2f4f7;
    --text-secondary: #a4aebc;
    --primary: #6aabff;
    --on-primary: #06213f;
    --primary-tint: #182c47;
    --warning: #ffbe78;
    --warning-fill: #ffa94d;
    --warning-tint: #3a2913;
    --success: #5fd08a;
    --success-tint: #15301f;
    --error: #ff8591;
    --error-tint: #3a1a1e;
    --shadow: 0 0 0 1px var(--border);
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

/* Keeps a focused control clear of the action bar. */
html {
  scroll-padding-bottom: 7rem;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 32rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: var(--gutter) var(--gutter) 0;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.35 Figtree,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main,
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

main {
  flex: 1;
  padding-bottom: var(--gutter);
}

h1 {
  font-size: 1.625rem;
  line-height: 1.2;
  letter-spacing: -0.01em;
}

h1:focus {
  outline: none;
}

h2 {
  font-size: 1.125rem;
}

a {
  color: var(--primary);
}

button,
input,
textarea {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

.secondary {
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 400;
}

.centered {
  text-align: center;
  text-wrap: balance;
}

.multiline {
  white-space: pre-line;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: currentColor;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.business {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 16px;
}

.business-logo {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--primary);
  font-size: 16px;
  font-weight: 700;
  object-fit: cover;
}

.business-call {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  margin-left: auto;
  border-radius: 50%;
  background: var(--surface);
  box-shadow: var(--shadow);
  color: var(--primary);
  font-size: 16px;
}

/* The header grows less than the content with large text, so that it leaves room for it. */
.business-name {
  font-size: min(1.125rem, 24px);
  font-weight: 700;
  line-height: 1.25;
}

.business .secondary {
  font-size: min(0.875rem, 20px);
}

@media (min-width: 48rem) {
  body {
    padding-top: 56px;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}

@media print {
  :root {
    --background: #fff;
    --shadow: 0 0 0 1px var(--border);
  }

  .button,
  .screen-only {
    display: none !important;
  }
}
