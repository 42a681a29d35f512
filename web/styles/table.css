/* The layouts set --tableSurface and --stickyTop. */

.ranking {
  --cellPadding: 0.25rem;
  font-size: 0.8125rem;
  white-space: nowrap;
}

.ranking :is(th, td) {
  padding: 0 var(--cellPadding);
  border-bottom: 1px solid var(--borderSubtle);
}

.ranking tr > :first-child {
  padding-left: 1rem;
}

.ranking tr > :last-child {
  padding-right: 1.25rem;
}

.ranking thead th {
  position: sticky;
  top: var(--stickyTop);
  z-index: 1;
  height: 2rem;
  background: var(--tableSurface);
}

.athlete-row {
  cursor: pointer;
}

.athlete-row:active {
  background: var(--surfaceInset);
}

@media (hover: hover) {
  .athlete-row:hover {
    background: var(--surfaceInset);
  }
}

.athlete-name {
  border-radius: 0.125rem;
  font-size: 0.9375rem;
  font-weight: 600;
  line-height: 1.25rem;
  text-align: left;
  /* Keeps a focused row clear of the sticky header and footer. */
  scroll-margin-block: 8rem 5rem;
}

.cell-line {
  display: flex;
  align-items: center;
  gap: 0.5rem;
}

.cell-line + .cell-line {
  margin-top: 0.125rem;
}

.time-caption {
  color: var(--textMuted);
  font-size: 0.6875rem;
  font-weight: 600;
  line-height: 0.875rem;
}

.position-cell,
.bib-cell {
  text-align: center;
}

/* Takes the width that the other columns leave, and truncates its text to it. */
.athlete-cell {
  width: 100%;
  max-width: 0;
}

.category-cell > div {
  min-width: 4.5rem;
  max-width: 7rem;
}

.checkpoint-cell > div {
  gap: 0.75rem;
  min-width: 11rem;
  font-weight: 600;
}

.checkpoint-cell .checkpoint-bar {
  width: 7.375rem;
  height: 0.375rem;
}

.time-cell,
.gap-cell,
.pace-cell {
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.gap-cell {
  min-width: 4.25rem;
  color: var(--textMuted);
}

.pace-cell {
  min-width: 6.25rem;
}

.ranking .skeleton {
  height: 1.25rem;
}

.position-cell .skeleton {
  width: 2rem;
  height: 1.75rem;
}

.bib-cell .skeleton {
  width: 2.5rem;
  height: 1.75rem;
}

.athlete-cell .skeleton {
  width: 70%;
}

.time-cell > div {
  min-width: 3.25rem;
}

/* A tag on one line would widen the column, at the cost of every name. */
.time-cell .tag {
  height: auto;
  padding: 0.25rem 0.375rem;
  letter-spacing: 0.02em;
  text-align: center;
  white-space: normal;
}

@media (width < 22.5em) {
  .athlete-cell .checkpoint-bar {
    display: none;
  }
}

/* The sidebar leaves the table too little width for every column. */
@media screen and (68.75em <= width < 80em) {
  .checkpoint-cell > div {
    min-width: 7rem;
  }

  .checkpoint-cell .checkpoint-bar {
    width: 3.625rem;
  }

  .gap-cell {
    display: none;
  }
}

@media (min-width: 50em) {
  .ranking {
    --cellPadding: 0.5rem;
  }

  .ranking thead th {
    height: 2.25rem;
  }
}
