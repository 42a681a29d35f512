@media screen {
  .print-sheet {
    display: none;
  }
}

@media print {
  html {
    font-size: 75%;
  }

  body {
    background: none;
  }

  .screen-only {
    display: none;
  }
}

@page {
  margin: 14mm;
}

.print-sheet {
  print-color-adjust: exact;
}

.print-sheet h1 {
  margin: 1rem 0 0.25rem;
  font-size: 3rem;
  line-height: 1;
  overflow-wrap: anywhere;
}

.print-sheet h2 {
  margin: 2rem 0 0.75rem;
  font-size: 1.75rem;
  break-after: avoid;
}

.print-sheet .ranking thead th {
  position: static;
}

.print-sheet tbody tr {
  height: 2.375rem;
  break-inside: avoid;
}

.print-sheet :is(.truncated, .athlete-name) {
  overflow-wrap: anywhere;
  white-space: normal;
}

.print-sheet .checkpoint-cell > div {
  min-width: 0;
}

.print-sheet :is(.checkpoint-bar, .position-change) {
  display: none;
}

.awards {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 0.75rem;
  margin-top: 0.5rem;
}

.award {
  padding: 0.875rem 1rem;
  break-inside: avoid;
}

.award li {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  margin-top: 0.5rem;
}

.award .athlete-name {
  flex: 1;
}
