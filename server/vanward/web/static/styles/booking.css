.step {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
}

/* An empty live region stays in the accessibility tree, but adds no gap. */
:is([role='alert'], [role='status']):has(> :empty),
noscript:empty {
  position: absolute;
}

.action-bar .notice {
  margin-bottom: 12px;
}

.progress {
  display: flex;
  gap: 6px;
  margin-bottom: 6px;
}

.progress i {
  flex: 1;
  height: 6px;
  border-radius: 3px;
  background: var(--border);
  transition: background 0.2s;
}

.progress i:first-child,
.progress[data-completed='2'] i:nth-child(2),
.progress[data-completed='3'] i {
  background: var(--primary);
}

.service {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 16px 12px 16px 16px;
  background: var(--surface);
  text-align: left;
}

@media (hover: hover) {
  .service:hover {
    box-shadow: 0 0 0 2px var(--primary);
  }
}

.service > .icon {
  color: var(--text-secondary);
}

.service-text {
  display: grid;
  flex: 1;
  justify-items: start;
  gap: 4px;
}

.service-name,
.service .service-price {
  font-size: 1.125rem;
}

.service-name,
.service-price {
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

.checkbox .row-text > span {
  display: block;
}

.rows > .checkbox {
  gap: 20px;
  padding: 12px 0 12px 8px;
}

.address-panel {
  padding: 12px 0 16px;
}

.options {
  padding: 0;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  list-style: none;
  scroll-margin-top: 6rem;
}

.options li {
  display: grid;
  align-content: center;
  min-height: 52px;
  padding: 8px 14px;
  cursor: pointer;
}

.options li + li {
  border-top: 1px solid var(--border);
}

.options li:is(:hover, [aria-selected='true']) {
  background: var(--primary-tint);
}

@media (min-width: 32rem) {
  .step {
    flex: none;
  }
}
