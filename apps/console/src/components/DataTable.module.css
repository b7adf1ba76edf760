.container {
  position: relative;
  margin-inline: -0.5rem;
  overflow-x: auto;
}

.table {
  font-size: 0.9375rem;

  th {
    height: 2.75rem;
    padding: 0 0.5rem;
    color: var(--color-text-tertiary);
    font-size: 0.8125rem;
    font-weight: 600;
    letter-spacing: 0.07em;
    text-transform: uppercase;
    white-space: nowrap;
  }

  td {
    height: 3.75rem;
    padding: 0.375rem 0.5rem;
    color: var(--color-text-secondary);
  }

  strong {
    color: var(--color-text);
    font-weight: 600;
    overflow-wrap: anywhere;
  }

  tbody tr {
    position: relative;
  }

  tr:has([data-row-link]):hover {
    background: color-mix(in srgb, var(--color-surface-raised) 45%, transparent);
  }

  /* The row's main link covers the row, under the row's other controls. */
  [data-row-link]::after {
    content: '';
    position: absolute;
    inset: 0;
  }

  td:has(a, button, input):not(:has([data-row-link])) {
    position: relative;
    z-index: 1;
  }
}
