.tabs {
  display: flex;
  margin-top: -0.5rem;
  overflow-x: auto;
  box-shadow: inset 0 -1px var(--color-divider);
}

.tab {
  padding: 0.75rem 0.875rem;
  color: var(--color-text-secondary);
  font-weight: 600;
  text-decoration: none;
  outline-offset: -2px;

  &:hover {
    color: var(--color-text);
  }

  &[aria-current] {
    box-shadow: inset 0 -3px var(--color-accent-text);
    color: var(--color-text);
  }
}
