.tone-neutral {
  --tone: var(--text-secondary);
  --tone-tint: var(--border);
}

.tone-primary {
  --tone: var(--primary);
  --tone-tint: var(--primary-tint);
}

.tone-success {
  --tone: var(--success);
  --tone-tint: var(--success-tint);
}

.tone-warning {
  --tone: var(--warning);
  --tone-tint: var(--warning-tint);
}

.tone-error {
  --tone: var(--error);
  --tone-tint: var(--error-tint);
}

.card {
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: var(--shadow);
}

.card.rows {
  container-type: inline-size;
  padding-block: 0;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 0;
}

.rows > * + * {
  border-top: 1px solid var(--border);
}

.row-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--primary);
}

/* On a small phone or with large text, the row's text needs the room. */
@container (max-width: 16.5rem) {
  .row-icon {
    display: none;
  }
}

.row-text {
  flex: 1;
  min-width: 0;
}

.row-title {
  font-weight: 600;
}

.row-title::first-letter {
  text-transform: uppercase;
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 4px 10px;
  border-radius: 1rem;
  background: var(--tone-tint, var(--background));
  color: var(--tone, var(--text-secondary));
  font-size: 0.75rem;
  font-weight: 600;
}

.notice {
  display: flex;
  gap: 8px;
  padding: 12px;
  border-radius: 12px;
  background: var(--tone-tint);
  color: var(--tone);
  font-size: 0.875rem;
  font-weight: 500;
}

.notice:empty {
  display: none;
}

.result {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 16px 0 8px;
  text-align: center;
  text-wrap: balance;
}

.result:only-child,
main:first-child > .result {
  margin-top: 14vh;
}

.result-mark {
  display: grid;
  place-items: center;
  width: 112px;
  height: 112px;
  margin-bottom: 8px;
  border: 18px solid var(--tone-tint);
  border-radius: 50%;
  background: var(--tone) padding-box;
  color: var(--surface);
  font-size: 32px;
  animation: appear 0.3s ease-out;
}

.tone-warning .result-mark {
  background-color: var(--warning-fill);
  color: var(--on-warning-fill);
}

@keyframes appear {
  from {
    transform: scale(0.7);
  }
}

.amount {
  font-size: 2.75rem;
  font-weight: 700;
  line-height: 1.15;
  letter-spacing: -0.02em;
}

/* A description list with one <div><dt><dd></div> for each line. */
.line-items {
  display: grid;
  gap: 12px;
  font-variant-numeric: tabular-nums;
}

.line-items > div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
}

.line-items dd {
  flex-shrink: 0;
  max-width: 65%;
  text-align: right;
}

.line-items .total {
  font-weight: 700;
}

hr {
  margin: 4px 0;
  border: 0;
  border-top: 2px dashed var(--border);
}
