.grid {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  gap: 0.25rem;
}

.day {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  height: 3.5rem;
  padding: 0.375rem 0.4375rem 0.5rem;
  border: 1.5px solid transparent;
  border-radius: 0.625rem;
  background: color-mix(in srgb, var(--color-surface-raised) 60%, var(--color-surface));
  color: var(--color-text-secondary);
  font-size: 0.875rem;
  font-weight: 600;
  white-space: nowrap;

  &:is(button):hover {
    background: var(--color-surface-raised);
  }

  &[aria-current='date'] {
    background: var(--color-accent-tint);
    color: var(--color-accent-text);
  }

  &[aria-pressed='true'] {
    border-color: var(--color-text);
  }
}
