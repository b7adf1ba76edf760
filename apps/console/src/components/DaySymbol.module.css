.symbol {
  display: block;
  flex: none;
  width: 1rem;
  height: 1rem;
  border-radius: 0.3125rem;

  &[data-kind='adherent'] {
    border: 1px solid var(--color-accent-text);
    background: var(--color-accent);
  }

  &[data-kind='missed'] {
    border: 1.5px solid var(--color-outline);
  }

  &[data-kind='open'] {
    background: radial-gradient(circle, var(--color-text-tertiary) 3px, transparent 3.5px);
  }

  &[data-kind='excused'] {
    background: repeating-linear-gradient(135deg, var(--color-outline) 0 1.5px, transparent 1.5px 4.5px);
  }

  &[data-kind='nothingDue'] {
    background: linear-gradient(var(--color-outline) 0 0) center / 100% 3px no-repeat;
  }

  &[data-kind='painStop'] {
    border-radius: 50%;
    background: var(--color-danger);
  }
}
