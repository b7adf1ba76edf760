.library {
  display: flex;
  flex-direction: column;
  gap: 0.625rem;
  height: 100%;
  padding: 1rem 1rem 0;
  overflow: hidden;
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface);
}

.region {
  flex: auto;
}

.library .regionLabel {
  min-width: 0;
  padding-inline: 0.375rem;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(8.5rem, 1fr));
  gap: 0.5rem;
  margin: 0 -1rem;
  padding: 0 1rem 1rem;
  overflow-y: auto;
  list-style: none;
  scrollbar-width: thin;

  @media (width < 62em) {
    grid-template-columns: repeat(auto-fill, minmax(10.5rem, 1fr));
  }
}
