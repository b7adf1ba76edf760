.editor {
  display: grid;
  grid-template: 'library program' / 24rem minmax(0, 1fr);
  gap: 1rem;

  @media (width < 88em) {
    grid-template-columns: 20rem minmax(0, 1fr);
  }

  @media (width < 62em) {
    grid-template: 'program' 'library' / minmax(0, 1fr);
  }
}

.program {
  display: flex;
  grid-area: program;
  flex-direction: column;
  gap: 0.75rem;
  container-type: inline-size;
}

.library {
  grid-area: library;

  @media (width >= 62em) {
    position: sticky;
    top: 1.5rem;
    min-height: min(48rem, 100dvh - 7.875rem);
    max-height: calc(100dvh - 3rem);
    contain: size;
  }
}
