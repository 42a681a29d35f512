.card {
  overflow: clip;
  border: 1px solid var(--borderSubtle);
  border-radius: 1.125rem;
  background: var(--surfaceRaised);
}

.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 0.75rem;
  padding: 0.9375rem 1rem 0.8125rem;
}

.metrics {
  display: flex;
}

.card .metrics {
  padding: 0.875rem 0;
}

.metrics > div {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  justify-content: flex-end;
  gap: 0.125rem;
  padding: 0 0.25rem;
  text-align: center;
}

.metrics > div + div::before {
  content: '';
  position: absolute;
  inset: 0 auto 0 0;
  height: 2.25rem;
  margin: auto;
  border-left: 1px solid var(--borderSubtle);
}

.metrics dd {
  font-size: 1.75rem;
  line-height: 2rem;
  white-space: nowrap;
}

.metrics .caption {
  line-height: 1;
}

.registration {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem;
  padding: 0.75rem 0.75rem 0.75rem 1rem;
}

.registration dd {
  letter-spacing: 0.06em;
  user-select: all;
}

.virtual-note {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  padding: 0 1rem 1rem;
}

.virtual-note .icon {
  color: var(--brandText);
}

.checkpoint-counts {
  display: grid;
  grid-template-columns: minmax(2.75rem, auto) 1fr minmax(1.5rem, auto);
  gap: 0.5625rem 0.75rem;
  padding: 0 1rem 0.875rem;
}

.checkpoint-counts li {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: subgrid;
  align-items: center;
}

.checkpoint-counts .bar {
  height: 0.5rem;
}

.checkpoint-counts .caption {
  font-weight: 600;
}

.checkpoint-counts .numeral {
  text-align: right;
}

.route {
  fill: none;
  stroke: var(--brandStroke);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 4;
}

.route.casing {
  stroke: var(--background);
  stroke-width: 9;
}

.course-map {
  width: 100%;
  max-height: 22rem;
  background:
    linear-gradient(var(--mapRoad) 1px, transparent 0),
    linear-gradient(90deg, var(--mapRoad) 1px, transparent 0) var(--mapLand);
  background-position: -1px -1px;
  background-size: 1.5rem 1.5rem;
}

.course-map text {
  fill: var(--background);
  font-size: 11px;
  font-weight: 700;
  text-anchor: middle;
}

.marker-start {
  fill: var(--surfaceRaised);
  stroke: var(--success);
  stroke-width: 4;
}

.marker-numbered {
  fill: var(--textPrimary);
  stroke: var(--background);
  stroke-width: 1.5;
}

.marker-finish {
  stroke: var(--textPrimary);
  stroke-width: 1.5;
}

.marker-finish[data-kind='startAndFinish'] {
  stroke: var(--success);
  stroke-width: 3;
}
