.card {
  display: flex;
  flex-direction: column;
  border: 1px dashed var(--color-outline);
  border-radius: var(--mantine-radius-md);
  background: var(--color-surface);
  color: var(--color-text);
  color-scheme: light;
  overflow-wrap: anywhere;
  break-inside: avoid;
}
