.narrow-layout {
  --stickyTop: 0;
  --tableSurface: var(--background);
  --titleSize: clamp(2rem, 10.25vw, 4rem);
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

.hero {
  display: grid;
  gap: 0.875rem;
  padding: 1.375rem var(--gutter) 1.125rem;
  border-bottom: 1px solid var(--borderSubtle);
  background: var(--background);
  color: var(--textPrimary);
}

.hero-race {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 1rem;
}

.hero-race .race-title {
  margin: 0.25rem 0 0.125rem;
}

.hero-race a {
  flex: none;
  width: clamp(4rem, 50vw - 3.75rem, 11rem);
}

.hero-race .route {
  stroke-width: 3.25;
}

.narrow-layout main > .registration {
  margin: 0.75rem var(--gutter) 0;
}

.toolbar {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 0.5rem;
  padding: 0.75rem var(--gutter) 0.375rem;
}

.narrow-layout .chips {
  overflow-x: auto;
  padding: 0.375rem var(--gutter);
  scroll-padding-inline: var(--gutter);
  scrollbar-width: thin;
}

.narrow-layout .notice {
  margin: 0.375rem var(--gutter);
}

.details {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(20rem, 100%), 1fr));
  align-items: start;
  gap: 0.75rem;
  padding: 1.5rem var(--gutter);
}

.details-column {
  display: grid;
  gap: 0.75rem;
}

#course {
  scroll-margin-top: 1rem;
}

.age-footer {
  position: sticky;
  bottom: 0;
  z-index: 1;
  margin-top: auto;
}

.age-footer .data-age {
  padding: 0.75rem var(--gutter);
  border-top: 1px solid var(--borderSubtle);
  background: var(--background);
}
