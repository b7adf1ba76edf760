.logo {
  display: flex;
  align-items: center;
  gap: 0.6875rem;
  color: var(--color-text-secondary);
  font: 500 1.25rem / 0.95 var(--mantine-font-family-headings);
  letter-spacing: 0.02em;
  text-transform: uppercase;

  strong {
    display: block;
    color: var(--color-text);
    font-weight: 700;
  }
}
