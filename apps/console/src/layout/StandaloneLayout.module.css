.layout {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 1.25rem;
  min-height: 100dvh;
  padding: 1.25rem;
}

.hero {
  display: flex;
  flex-direction: column;
  padding-bottom: 3.5rem;
}

.heroText {
  flex: 1;
  padding: 2.5rem 2.5rem 0;
}

.tagline {
  margin: 3rem 0 1rem;
  font: 700 4.75rem / 0.92 var(--mantine-font-family-headings);
  text-transform: uppercase;

  em {
    display: block;
    color: var(--color-accent);
    font-style: normal;
  }
}

.figure {
  align-self: end;
  height: 42dvh;
  margin-right: 10%;
}

.form {
  place-self: center;
  width: min(100%, 25rem);
  padding-block: 2rem;
}

@media (width < 62em) {
  .layout {
    grid-template: auto 1fr / 1fr;
  }

  .hero {
    padding-bottom: 1.5rem;
  }

  .tagline {
    margin-block: 1.5rem;
    font-size: 3rem;
  }

  .figure {
    height: min(11rem, 22vw);
    margin-top: max(-11rem, -22vw);
  }

  .form {
    align-self: start;
  }
}
