.payment-heading {
  display: grid;
  justify-items: center;
  gap: 4px;
  padding-top: 4px;
  letter-spacing: normal;
  text-align: center;
}

.payment-heading .amount {
  font-size: min(2.75rem, 11.5vw);
}

.payment-heading time {
  white-space: nowrap;
}

.payment-form {
  flex: 1;
}

.tips {
  min-width: 0;
  padding: 8px 0 0;
  border: 0;
}

.tips legend {
  float: left;
  margin-bottom: 8px;
  padding: 0;
  font-weight: 600;
}

.tip-choices {
  display: flex;
  flex-wrap: wrap;
  clear: both;
  gap: 6px;
}

.tip-choice {
  position: relative;
  display: grid;
  flex: 1;
  place-content: center;
  min-height: 60px;
  padding: 4px;
  border: 1px solid var(--field-border);
  border-radius: 12px;
  background: var(--surface);
  font-weight: 600;
  text-align: center;
  white-space: nowrap;
  cursor: pointer;
}

.tip-choice .secondary {
  font-size: 0.75rem;
}

.tip-choice:has(:checked) {
  --text-secondary: var(--on-primary);
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.tip-choice:has(:focus-visible) {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

.custom-tip {
  margin-top: 12px;
}

.tips:not(:has([value='other']:checked)) .custom-tip {
  display: none;
}

.security-note {
  display: flex;
  gap: 8px;
  margin-top: 4px;
}
