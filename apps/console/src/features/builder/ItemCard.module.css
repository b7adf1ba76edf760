.list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.card {
  margin-bottom: 0.5rem;
  border: 1.5px solid transparent;
  border-radius: 1.125rem;
  background: var(--color-surface);

  &[data-open='true'] {
    border-color: var(--color-outline);
  }
}

.summary {
  position: relative;
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding: 0.5625rem 0.875rem 0.5625rem 0;
}

.handle {
  z-index: 1;
  display: grid;
  place-items: center;
  align-self: stretch;
  width: 2.25rem;
  margin-right: -0.75rem;
  border-radius: 0.5rem;
  color: var(--color-text-tertiary);
}

.toggle {
  font-size: 1.0625rem;
  font-weight: 600;

  &::after {
    content: '';
    position: absolute;
    inset: 0;
  }
}

.days {
  display: flex;
  gap: 3px;
  color: var(--color-text-tertiary);
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1.5rem;
  text-align: center;

  span {
    width: 1.5rem;
    border-radius: 0.4375rem;
  }

  [data-due='true'] {
    background: var(--color-accent-tint);
    color: var(--color-accent-text);
  }

  @container (width < 40rem) {
    span {
      width: 1.125rem;
    }
  }

  @container (width < 32rem) {
    display: none;
  }
}
