.workbench {
  --ground: light-dark(#e9eef4, #0b0d10);
  --surface: light-dark(#fff, #1c2027);
  --border: light-dark(#e1e5e9, #303641);
  --text: light-dark(#17202c, #f2f4f7);
  --secondary: light-dark(#586474, #a4aebc);
  --primary: light-dark(#1667d9, #6aabff);
  --primary-tint: light-dark(#e8f0fe, #182c47);
  --travel: light-dark(#9a4a00, #ffbe78);
  --travel-tint: light-dark(#fff1e0, #3a2913);

  flex: 1;
  display: grid;
  grid-template:
    'controls phone activity' minmax(0, 1fr) / minmax(0, 370px)
    auto minmax(0, 370px);
  justify-content: center;
  gap: 0 28px;
  padding: 0 16px;
  color-scheme: light dark;
  background: var(--ground);
  color: var(--text);
  font: 14px/1.35 Figtree-Regular;

  aside {
    display: flex;
    flex-direction: column;
    gap: 12px;
    padding: 20px 0;
    overflow-y: auto;
  }
  .controls {
    grid-area: controls;
  }
  .activity {
    grid-area: activity;
  }
  header {
    display: flex;
    align-items: center;
    gap: 12px;
  }
  h1,
  h2,
  p {
    margin: 0;
  }
  h1 {
    font: 18px/1.15 Figtree-Bold;
  }
  h2 {
    font: 16px Figtree-Bold;
  }
  p {
    color: var(--secondary);
  }
  strong {
    font-family: Figtree-SemiBold;
    font-weight: normal;
  }
  small {
    display: block;
    font: 12px/1.4 Figtree-Medium;
    color: var(--secondary);
  }
  a {
    color: var(--primary);
    font-family: Figtree-SemiBold;
  }
  section {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 10px;
    padding: 16px;
    border-radius: 16px;
    background: var(--surface);
  }
  article {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 4px;
    padding-top: 10px;
    border-top: 1px solid var(--border);
  }

  button {
    min-height: 30px;
    padding: 0 12px;
    border: 0;
    border-radius: 9px;
    background: var(--primary-tint);
    color: var(--primary);
    font: 13px Figtree-SemiBold;
    white-space: nowrap;
    cursor: pointer;

    &.primary {
      background: var(--primary);
      color: var(--surface);
    }
    &:disabled,
    &:active {
      opacity: 0.5;
    }
  }

  .row {
    display: flex;
    align-items: center;
    gap: 6px;
    > span {
      flex: 1;
      min-width: 0;
    }
  }
  .buttons {
    display: flex;
    gap: 6px;
    button {
      flex: 1;
    }
  }

  .segments {
    display: flex;
    padding: 2px;
    border-radius: 9px;
    background: var(--border);

    button {
      min-height: 26px;
      padding: 0 10px;
      border-radius: 7px;
      background: none;
      color: var(--secondary);
    }
    [aria-pressed='true'] {
      background: var(--surface);
      color: var(--text);
    }
  }

  .time {
    font-size: 18px;
  }
  .messages {
    display: grid;
    gap: 10px;
    max-height: 60vh;
    overflow-y: auto;
    &:empty {
      display: none;
    }
  }
  .body {
    color: var(--text);
    white-space: pre-line;
    overflow-wrap: anywhere;
  }
  .recipient {
    overflow: hidden;
    color: var(--secondary);
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  .badge {
    padding: 1px 8px;
    border-radius: 99px;
    background: var(--primary-tint);
    color: var(--primary);
  }
  .badge.push,
  .notice,
  button.alert {
    background: var(--travel-tint);
    color: var(--travel);
  }
  .notice,
  button.alert {
    padding: 10px 14px;
    border-radius: 12px;
    overflow-wrap: anywhere;
  }
  .notice.error {
    background: light-dark(#fdecee, #3a1a1e);
    color: light-dark(#c2283a, #ff8591);
  }
  button.alert {
    display: grid;
    font: inherit;
    text-align: left;
    white-space: normal;
  }

  .phone {
    grid-area: phone;
    position: relative;
    align-self: center;
    width: 390px;
    height: min(844px, 100vh - 40px);
    border: 8px solid light-dark(#17202c, #303641);
    border-radius: 52px;
    overflow: hidden;
    box-shadow: 0 20px 50px rgb(11 16 24 / 25%);

    iframe {
      display: block;
      width: 100%;
      height: 100%;
      border: 0;
    }

    /* The camera cutout and the home indicator, inside the safe-area insets. */
    &::before,
    &::after {
      content: '';
      position: absolute;
      left: 50%;
      translate: -50%;
      border-radius: 99px;
      pointer-events: none;
    }
    &::before {
      top: 10px;
      width: 110px;
      height: 30px;
      background: #000;
    }
    &::after {
      bottom: 7px;
      width: 130px;
      height: 5px;
      background: #8792a2;
    }
  }

  @media (width < 1140px) {
    grid-template:
      'phone controls' minmax(0, 1fr) 'phone activity' minmax(0, 1fr)
      / auto minmax(0, 420px);
  }

  @media (width < 760px) {
    display: block;
    padding: 0;

    aside {
      display: none;
    }
    .phone {
      width: 100%;
      height: 100%;
      border: 0;
      border-radius: 0;
    }
  }
}
