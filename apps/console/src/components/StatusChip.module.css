.chip {
  display: inline-flex;
  align-items: center;
  gap: 0.375rem;
  height: 1.75rem;
  padding-inline: 0.625rem;
  border-radius: 0.875rem;
  font-size: 0.875rem;
  font-weight: 600;
  white-space: nowrap;
  vertical-align: middle;
}
