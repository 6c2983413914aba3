.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.button-tonal {
  background: var(--primary-tint);
  color: var(--primary);
}

.button-destructive {
  background: var(--error);
  color: var(--surface);
}

.button:disabled {
  background: var(--border);
  color: var(--text-secondary);
  cursor: default;
}

.button[aria-busy='true']::before {
  content: '';
  width: 18px;
  height: 18px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.button-row > * {
  flex: 1 1 8rem;
}

.text-button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: flex-end;
  min-width: 44px;
  min-height: 44px;
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}

@media (hover: hover) {
  .button:not(:disabled):hover {
    filter: brightness(0.95);
  }

  .text-button:hover {
    text-decoration: underline;
  }
}

button:enabled:active,
a:active {
  opacity: 0.7;
}

/* The main action: at the bottom edge on a phone, after the content on a wide screen. */
.action-bar {
  position: sticky;
  bottom: 0;
  margin: auto calc(-1 * var(--gutter)) calc(-1 * var(--gutter));
  padding: 12px var(--gutter) max(16px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border);
  background: var(--surface);
}

/* Until it can be used, it does not cover the choices that enable it. */
.action-bar:has(> :disabled) {
  position: static;
}

@media (min-width: 32rem) {
  .action-bar {
    margin-top: 0;
    border: 0;
    background: var(--background);
  }
}

.field {
  display: grid;
  gap: 6px;
  min-width: 0;
}

.field > label {
  font-size: 0.875rem;
  font-weight: 600;
}

.field input,
.field textarea {
  width: 100%;
  min-height: 52px;
  padding: 14px;
  border: 1px solid var(--field-border);
  border-radius: 12px;
  background: var(--surface);
  resize: vertical;
}

.field ::placeholder {
  color: var(--text-secondary);
}

.field :is(input, textarea):focus {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}

.field :is(input, textarea)[aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}

.field-error {
  color: var(--error);
  font-size: 0.875rem;
  font-weight: 500;
}

.field-error:empty {
  display: none;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 52px;
  padding: 8px 0;
  cursor: pointer;
}

.checkbox input {
  flex: none;
  width: 24px;
  height: 24px;
  border: 2px solid var(--text-secondary);
  border-radius: 6px;
  appearance: none;
  cursor: inherit;
}

.checkbox input:checked {
  border-color: var(--primary);
  background: var(--primary);
}

/* The check mark: two sides of a rotated box. */
.checkbox input:checked::before {
  content: '';
  display: block;
  width: 5px;
  height: 10px;
  margin: 2px auto 0;
  border: solid var(--on-primary);
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}

dialog {
  width: 100%;
  max-width: 32rem;
  margin: auto auto 0;
  padding: 24px var(--gutter) max(24px, env(safe-area-inset-bottom));
  border: 0;
  border-radius: 24px 24px 0 0;
  background: var(--surface);
  color: inherit;
}

dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

@media (min-width: 32rem) {
  dialog {
    margin: auto;
    border-radius: 24px;
  }
}
