.layout {
  display: flex;

  @media (width < 40em) {
    display: block;
  }
}

.main {
  flex: 1;
  min-width: 0;
  max-width: 100rem;
  margin-inline: auto;
  padding: 1.625rem 1.75rem 1.5rem;
  outline: none;

  @media (width < 75em) {
    padding-inline: 1.25rem;
  }

  @media print {
    padding: 0;
  }
}

.skipLink {
  position: fixed;
  top: 0.75rem;
  left: 0.75rem;
  z-index: 100;
  padding: 0.875rem 1rem;
  border-radius: var(--mantine-radius-md);
  background: var(--color-primary);
  color: var(--color-on-primary);
  font-weight: 600;

  &:not(:focus) {
    top: -10rem;
    clip-path: inset(50%);
  }
}
