/* A bottom sheet on phones, and a centred dialog on wider screens. */

dialog {
  width: 100%;
  max-width: none;
  max-height: 90dvh;
  margin: auto auto 0;
  border: 0;
  border-radius: 1.5rem 1.5rem 0 0;
  background: var(--surfaceRaised);
  color: inherit;
  overscroll-behavior: contain;
}

dialog::backdrop {
  background: var(--backdrop);
}

@media screen {
  html:has(dialog[open]) {
    overflow: hidden;
  }
}

@media (min-width: 36em) {
  dialog {
    width: 32rem;
    margin: auto;
    border: 1px solid var(--borderSubtle);
    border-radius: 1.5rem;
  }
}

@media (prefers-reduced-motion: no-preference) {
  dialog[open] {
    animation: slide-in 200ms ease-out;
  }
}

@keyframes slide-in {
  from {
    opacity: 0;
    translate: 0 2rem;
  }
}

.dialog-header {
  position: sticky;
  top: 0;
  z-index: 1;
  padding: 1rem min(1.25rem, 4vw) 0.75rem;
  background: inherit;
}

.dialog-header h2 {
  font-size: 1.5rem;
}

.dialog-body {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.75rem;
  padding: 0 min(1.25rem, 4vw) 1.5rem;
}

.splits-skeleton {
  height: 30rem;
  border-radius: 1.125rem;
}

.athlete-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.75rem;
  padding: 1rem;
  border-bottom: 1px solid var(--borderSubtle);
}

.athlete-heading > div {
  flex: 1 10rem;
  overflow-wrap: anywhere;
}

.passages :is(th, td) {
  padding: 0 0.1875rem;
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

.passages tr > :first-child {
  padding-left: min(1rem, 3.5vw);
  text-align: left;
}

.passages tr > :last-child {
  padding-right: min(1rem, 3.5vw);
}

.passages thead th {
  height: 2rem;
}

.passages tbody :is(th, td) {
  height: 2.5625rem;
  border-top: 1px solid var(--borderSubtle);
}

.passages tbody tr:not([data-state='passed']) {
  color: var(--textMuted);
}

/* The narrowest phones have no room for the pace column. */
@media (width < 22.5em) {
  .passages tr > :nth-child(4) {
    display: none;
  }
}
