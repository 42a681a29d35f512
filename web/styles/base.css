/* Reset and type scale. Colour variables come from src/theme/colors.ts. Sizes are in rem, so the page scales as one. */

*,
::before {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

html {
  /* Scroll anchoring would follow a row that changes position. */
  overflow-anchor: none;
  text-size-adjust: 100%;
}

/* A projector is read from a distance. */
@media screen and (min-width: 110em) {
  html {
    font-size: 137.5%;
  }
}

body {
  background: var(--background);
  color: var(--textPrimary);
  font:
    500 0.9375rem/1.375rem Inter,
    system-ui,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

button,
input {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

a {
  color: inherit;
  text-decoration: none;
}

ol,
ul {
  list-style: none;
}

svg {
  display: block;
}

table {
  width: 100%;
  border-spacing: 0;
}

th {
  font-weight: 600;
  text-align: left;
}

strong {
  font-weight: 600;
}

h2,
h3 {
  font-size: 1.0625rem;
  font-weight: 700;
  overflow-wrap: anywhere;
}

:focus-visible {
  outline: 2px solid var(--brandStroke);
  outline-offset: 2px;
}

.display {
  font-family: 'Barlow Condensed', sans-serif;
  font-style: italic;
  font-weight: 800;
  text-transform: uppercase;
}

.numeral {
  font:
    700 1.375rem/1.5rem 'Barlow Condensed',
    sans-serif;
  font-variant-numeric: tabular-nums;
}

.caption {
  color: var(--textMuted);
  font:
    500 0.8125rem/1.125rem Inter,
    system-ui,
    sans-serif;
}

.label {
  color: var(--textMuted);
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.064em;
  line-height: 0.875rem;
  text-transform: uppercase;
}

.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.spread {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 0.75rem;
}
