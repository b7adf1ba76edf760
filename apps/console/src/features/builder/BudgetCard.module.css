.cap {
  color: var(--color-text-tertiary);
  font-size: 1.75rem;
  font-weight: 600;
}

.bar {
  display: flex;
  gap: 3px;
  height: 2.25rem;
  margin-block: 0.625rem 0.5rem;
}

.segment {
  padding-inline: 0.25rem;
  overflow: hidden;
  border-radius: 0.375rem;
  background: var(--color-accent);
  color: var(--color-on-accent);
  font-size: 0.875rem;
  font-weight: 600;
  line-height: 2.25rem;
  text-align: center;
  text-overflow: ellipsis;
  white-space: nowrap;

  &[data-open='true'] {
    background: var(--color-text);
  }

  &[data-overflow='true'] {
    background: var(--color-warning-fill);
  }
}

.spare {
  border: 1.5px dashed var(--color-outline);
  border-radius: 0.375rem;
}

.axis {
  display: flex;
  justify-content: space-between;
  gap: 0.5rem;
  color: var(--color-text-tertiary);
  font-size: 0.8125rem;
}
