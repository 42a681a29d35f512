.wide-layout {
  --stickyTop: var(--topBarHeight);
  --tableSurface: var(--surfaceRaised);
  --titleSize: min(4.5rem, 5.625vw);
}

.top-bar .data-age {
  margin-right: 0.75rem;
}

.top-bar [role='alert'] {
  position: absolute;
  top: calc(100% + 0.5rem);
  right: 0;
  white-space: nowrap;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) var(--sidebarWidth);
  gap: 1.5rem;
  padding: 1.25rem var(--gutter);
}

.race-heading {
  display: grid;
  grid-template-columns: 1fr 13rem;
  align-items: end;
  gap: 0.375rem 1rem;
  margin-bottom: 1.25rem;
}

.race-schedule {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  gap: 0.75rem;
  color: var(--textMuted);
}

.wide-layout .ranking-panel {
  gap: 0.75rem;
}

.wide-layout .chips {
  flex-wrap: wrap;
}

.wide-layout .ranking-content {
  /* Unlike hidden, clip creates no scroll container, so the table header sticks to the window. */
  overflow: clip;
  border: 1px solid var(--borderSubtle);
  border-radius: 1.125rem;
  background: var(--tableSurface);
}

/* Hides the last row's separator under the card's border. */
.wide-layout .ranking {
  margin-bottom: -1px;
}

/* Sticking to the bottom lets a sidebar that is taller than the window scroll to its end first. */
.sidebar {
  position: sticky;
  bottom: 1.25rem;
  display: grid;
  align-content: start;
  align-self: end;
  gap: 1rem;
  min-height: calc(100vh - var(--topBarHeight) - 2.5rem);
}

.sidebar .metrics dd {
  font-size: 2.5rem;
  line-height: 2.75rem;
}

.sidebar [data-highlighted='true'] {
  color: var(--brandText);
}
