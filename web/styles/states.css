.notice {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding: 0.75rem 1rem;
  border-radius: 0.875rem;
}

.state-panel {
  display: grid;
  justify-items: center;
  gap: 0.5rem;
  max-width: 24rem;
  margin: auto;
  padding: 2rem 1.25rem;
  text-align: center;
}

.state-panel p {
  color: var(--textMuted);
}

.state-title {
  font-size: 1.5rem;
  line-height: 1.875rem;
}

.state-artwork {
  display: grid;
  place-items: center;
  width: min(16.25rem, 100%);
}

.state-artwork > * {
  grid-area: 1 / 1;
}

.state-course {
  width: 100%;
  fill: none;
  stroke: var(--borderControl);
  stroke-dasharray: 0 9;
  stroke-linecap: round;
  stroke-width: 3;
}

.state-icon {
  padding: 1.5rem;
  border-radius: 50%;
}

.state-icon .icon {
  width: 2.5rem;
  height: 2.5rem;
  stroke-width: 1.5;
}

.state-actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0.5rem;
  margin-top: 0.75rem;
}

.skeleton {
  border-radius: 0.5rem;
  background: var(--borderSubtle);
}

.spinner {
  width: 1.25rem;
  height: 1.25rem;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
}

@media (prefers-reduced-motion: no-preference) {
  .skeleton,
  .tag .dot {
    animation: pulse 1200ms ease-in-out infinite;
  }

  .spinner {
    animation: spin 800ms linear infinite;
  }
}

@keyframes pulse {
  50% {
    opacity: 0.45;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
