.week-header {
  display: flex;
  align-items: center;
  margin: -2px -8px -8px 0;
}

.week-header h2 {
  flex: 1;
}

.week-header h2::first-letter {
  text-transform: uppercase;
}

.icon-button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  font-size: 1.2rem;
}

.icon-button[aria-disabled='true'] {
  opacity: 0.3;
  cursor: default;
}

/* With large text, the week wraps onto a second row. */
.days {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(2.5rem, 1fr));
  grid-auto-rows: 4rem;
  margin-bottom: 4px;
}

/* Keeps each day about 44 px wide on the narrowest phones. */
@media (max-width: 22rem) {
  .days {
    margin-inline: -14px;
  }
}

.times {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(5.25rem, 22%), 1fr));
  gap: 8px;
}

.times-heading {
  display: flex;
  align-items: center;
  gap: 6px;
}

.times-heading .icon {
  color: var(--success);
}

/* A label around a transparent radio button that covers it. */
.choice {
  position: relative;
  display: grid;
  place-content: center;
  min-height: 48px;
  border-radius: 12px;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  text-align: center;
  white-space: nowrap;
}

.choice input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.times .choice {
  border: 1px solid var(--field-border);
  background: var(--surface);
  font-size: 0.9375rem;
}

.days .choice {
  font-size: 1.125rem;
  line-height: 1.2;
}

.choice small {
  font-size: 0.75rem;
  font-weight: 500;
}

.choice:has(:disabled) {
  color: var(--text-secondary);
  font-weight: 400;
}

.choice:has(:disabled) > :not(input, .day-state) {
  opacity: 0.6;
}

.choice .day-state {
  position: absolute;
  inset: auto 0 -4px;
  color: var(--warning);
  font-weight: 600;
}

.choice input:disabled {
  cursor: default;
}

@media (hover: hover) {
  .choice:has(:enabled):hover {
    border-color: var(--primary);
    background: var(--primary-tint);
  }
}

.choice:has(:enabled:active) {
  background: var(--primary-tint);
}

#slot-picker .choice:has(:checked) {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.choice:has(:focus-visible) {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

.skeleton {
  min-height: 48px;
  border-radius: 12px;
  background: var(--border);
  animation: pulse 0.9s ease-in-out infinite alternate;
}

@keyframes pulse {
  to {
    opacity: 0.4;
  }
}

.empty-state {
  padding-block: 24px;
  text-align: center;
  text-wrap: balance;
}

.step:has(.empty-state) .action-bar {
  display: none;
}

.empty-state-icon {
  display: grid;
  align-self: center;
  place-items: center;
  width: 64px;
  height: 64px;
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--primary);
  font-size: 24px;
}

@media (forced-colors: active) {
  .choice:has(:checked) {
    outline: 3px solid;
  }
}
