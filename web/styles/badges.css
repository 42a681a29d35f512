.wordmark {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  font-size: 1.375rem;
  line-height: 1;
}

.wordmark img {
  width: 1.12em;
  height: 1.12em;
}

.tag {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 0.3125rem;
  height: 1.375rem;
  padding: 0 0.5rem;
  border-radius: 0.375rem;
  white-space: nowrap;
}

.dot {
  flex: none;
  width: 0.4375rem;
  height: 0.4375rem;
  border-radius: 50%;
  background: currentColor;
}

.position {
  position: relative;
  display: block;
  min-width: 2rem;
  font-size: 1.375rem;
  line-height: 1.75rem;
  text-align: center;
  isolation: isolate;
}

.position[data-medal='true'] {
  color: var(--onBrand);
}

.medal {
  position: absolute;
  inset: 0;
  z-index: -1;
  width: 1.6875rem;
  margin: auto;
  border-radius: 0.1875rem;
  transform: skewX(-11deg);
}

.bib {
  --pin: radial-gradient(circle, var(--brand) 0.08rem, transparent 0.11rem);
  display: block;
  flex: none;
  min-width: 2.5rem;
  padding: 0 0.4375rem;
  border: 1px solid var(--borderControl);
  border-radius: 0.25rem;
  background:
    var(--pin) left top,
    var(--pin) right top,
    var(--pin) left bottom,
    var(--pin) right bottom var(--bibPaper);
  background-repeat: no-repeat;
  background-size: 0.5rem 0.5rem;
  color: var(--onBrand);
  font-size: 1.1875rem;
  line-height: 1.625rem;
  text-align: center;
}

.position-change {
  display: flex;
  flex: none;
  align-items: center;
  gap: 0.125rem;
  color: var(--success);
  font-size: 0.6875rem;
  font-weight: 600;
  line-height: 1;
}

.position-change::before {
  content: '';
  width: 0.5rem;
  height: 0.375rem;
  background: currentColor;
  clip-path: polygon(50% 0, 100% 100%, 0 100%);
}

.position-change.lost {
  color: var(--danger);
}

.position-change.lost::before {
  rotate: 180deg;
}

/* A track whose child is the filled part. */
.bar {
  display: flex;
  flex: 1;
  border-radius: 999px;
  background: var(--borderSubtle);
}

.bar > span,
.bar[data-state='passed'] {
  border-radius: 999px;
  background: var(--barColor, var(--brandStroke));
}

.bar[data-state='missed'] {
  border: 1px solid var(--brandStroke);
  background: none;
}

.bar[data-finish='true'],
.checkpoint-bar[data-section='finished'] {
  --barColor: var(--success);
}

.checkpoint-bar {
  display: flex;
  flex: none;
  gap: 0.125rem;
  width: min(3.625rem, 32%);
  height: 0.25rem;
}

.data-age {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  font-variant-numeric: tabular-nums;
}

.data-age.connected .dot {
  color: var(--success);
}

.data-age.disconnected {
  color: var(--warning);
}
