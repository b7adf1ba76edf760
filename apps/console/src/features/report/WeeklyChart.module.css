.layout {
  display: grid;
  grid-template-columns: 10rem minmax(0, 1fr);
  align-items: center;
  gap: 1rem;
  break-inside: avoid;

  @media (width < 62em) {
    grid-template-columns: minmax(0, 1fr);
  }
}

.weeks {
  display: flex;
  gap: 1%;
  margin: 0;
  padding: 0;
}

.week {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  gap: 0.5rem;
  min-width: 0;
  text-align: center;
}

.track {
  display: flex;
  align-items: end;
  width: min(100%, 2.125rem);
  height: 11rem;
  margin-inline: auto;
  border-radius: 0.5rem;
  background: var(--color-surface-raised);

  @media print {
    height: 6rem;
  }

  &[data-withheld='true'] {
    border: 1.5px dashed var(--color-divider);
    background: none;
  }
}

.bar {
  flex: 1;
  border: 1px solid var(--color-accent-text);
  border-radius: 0.5rem;
  background: var(--color-accent);
}
