.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.75;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-height: 2.75rem;
  padding: 0 1rem;
  border-radius: 999px;
  background: var(--surfaceInset);
  font-weight: 700;
}

.button.primary {
  background: var(--brand);
  color: var(--onBrand);
}

.button.round {
  width: 2.75rem;
  padding: 0;
}

.button:active,
.choice:active {
  scale: 0.98;
  opacity: 0.85;
}

.choice {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  border-radius: 999px;
  background: var(--surfaceInset);
  color: var(--textMuted);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

/* The transparent input is the touch target, 44 px high. */
.choice input {
  position: absolute;
  width: 100%;
  height: 2.75rem;
  opacity: 0;
  cursor: pointer;
}

.choice:has(:checked) {
  background: var(--brand);
  color: var(--onBrand);
  /* Forced-colours mode removes the background and paints this outline. */
  outline: 1px solid transparent;
}

.choice:has(:focus-visible) {
  outline: 2px solid var(--brandStroke);
  outline-offset: 2px;
}

@media (hover: hover) {
  .button:not(.primary):hover,
  .choice:not(:has(:checked)):hover {
    background: var(--borderSubtle);
    color: var(--textPrimary);
  }
}

.chips {
  display: flex;
  gap: 0.5rem;
}

.chips .choice {
  height: 2.25rem;
  padding: 0 0.875rem;
}

.segments {
  display: flex;
  flex: none;
  padding: 0.1875rem;
  border-radius: 999px;
  background: var(--surfaceInset);
}

.segments .choice {
  width: 2.75rem;
  height: 2.375rem;
}

.search-field {
  position: relative;
  display: flex;
  align-items: center;
}

.search-field .icon {
  position: absolute;
  left: 0.875rem;
  color: var(--textMuted);
  pointer-events: none;
}

.search-field input {
  width: 100%;
  height: 2.75rem;
  padding: 0 0.75rem 0 2.625rem;
  border: 1px solid var(--borderControl);
  border-radius: 0.875rem;
  appearance: none;
  background: var(--surfaceRaised);
  /* Safari on iOS zooms into a field with smaller text. */
  font-size: 1rem;
  outline-offset: -1px;
}

.search-field ::placeholder {
  color: var(--textMuted);
}

.print-control {
  position: relative;
  display: grid;
  gap: 0.5rem;
}

.print-control [role='alert'] {
  padding: 0.5rem 0.75rem;
  border-radius: 0.875rem;
  background: var(--dangerTint);
  color: var(--danger);
  font-size: 0.8125rem;
}
