/* The frame that every page shares, and the pages that show no race. */

:root {
  --gutter: 1.25rem;
  --topBarHeight: 4.25rem;
  --sidebarWidth: 22.5rem;
}

.top-bar {
  position: sticky;
  top: 0;
  z-index: 2;
  display: flex;
  align-items: center;
  gap: 0.75rem;
  height: var(--topBarHeight);
  padding: 0 var(--gutter);
  border-bottom: 1px solid var(--borderSubtle);
  background: var(--background);
}

.top-bar .wordmark {
  margin-right: auto;
  font-size: 1.75rem;
}

.race-title {
  font-size: var(--titleSize);
  line-height: 0.95;
  overflow-wrap: anywhere;
}

.race-title[data-long='true'] {
  font-size: min(var(--titleSize) * 0.62, 2.25rem);
  line-height: 1;
}

.ranking-panel {
  display: flex;
  flex-direction: column;
}

.state-page {
  display: grid;
  min-height: 75vh;
  padding: 1.5rem var(--gutter);
}

.page-skeleton {
  display: grid;
  column-gap: 1.5rem;
}

.page-skeleton div .skeleton {
  height: 2.75rem;
  margin-bottom: 0.75rem;
}

.page-skeleton div .skeleton:first-child {
  width: 60%;
  height: 6rem;
}

@media (min-width: 68.75em) {
  .page-skeleton {
    grid-template-columns: 1fr var(--sidebarWidth);
  }
}

@media (min-width: 80em) {
  :root {
    --gutter: max(2.5rem, (100vw - 85rem) / 2);
  }
}
