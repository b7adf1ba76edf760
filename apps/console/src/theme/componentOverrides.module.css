.title {
  text-transform: uppercase;
  overflow-wrap: anywhere;
}

.text[data-variant='overline'],
.inputLabel {
  color: var(--color-text-tertiary);
  font-size: 0.8125rem;
  font-weight: 600;
  line-height: 1rem;
  letter-spacing: 0.09em;
  text-transform: uppercase;
}

.text[data-variant='metric'] {
  font-family: var(--mantine-font-family-headings);
  font-size: 1.5rem;
  font-weight: 700;
  line-height: 1;
  white-space: nowrap;
}

.button {
  flex-shrink: 0;
  min-width: 5.5rem;
  height: 3rem;
  padding-inline: 1.125rem;
  font-family: var(--mantine-font-family-headings);
  font-size: 1.1875rem;
  font-weight: 700;
  letter-spacing: 0.04em;
  text-transform: uppercase;

  &[data-variant^='text'] {
    min-width: 0;
    height: 2.75rem;
    padding-inline: 0.625rem;
    font: 600 0.9375rem var(--mantine-font-family);
    letter-spacing: 0;
    text-transform: none;
  }
}

[data-notice] .button[data-variant='secondary']:not(:hover) {
  background: var(--color-surface);
}

.buttonLabel {
  overflow: visible;
}

.actionIcon:disabled,
.button[data-variant^='text']:disabled {
  background: none;
  opacity: 0.6;
}

.inputWrapper {
  --input-size: 3rem;
  --input-left-section-size: 2.75rem;

  &[data-multiline] {
    --input-size: auto;
  }
}

.input {
  --input-fz: 1rem;
  border: 1.5px solid var(--color-outline);
  background: var(--color-surface);
  color: var(--color-text);

  &:focus-within {
    border-color: var(--color-accent-text);
    box-shadow: 0 0 0 1px var(--color-accent-text);
  }

  &[data-error] {
    border-color: var(--color-warning);
  }

  &[data-error]:focus-within {
    box-shadow: 0 0 0 1px var(--color-warning);
  }

  &::placeholder {
    font-weight: 400;
  }

  &:is(textarea) {
    padding-block: 0.75rem;
  }
}

.inputLabel {
  display: block;
  margin-bottom: 0.375rem;
}

.inputNote {
  margin-top: 0.375rem;
  font-size: 0.875rem;
  line-height: 1.36;
}

.choiceBody {
  align-items: center;
}

.choiceLabelWrapper {
  flex: 1;

  label {
    padding-block: 0.625rem;
  }
}

.choiceInput:not(:checked, [data-checked], [data-indeterminate]) {
  border: 1.5px solid var(--color-outline);
  background: none;
}

.segments {
  background: var(--color-surface-raised);
}

.segmentIndicator {
  display: none;
}

.segmentLabel,
.toggle {
  color: var(--color-text-secondary);
  font-size: 0.9375rem;
  font-weight: 600;

  &[data-active] {
    background: var(--color-text);
    color: var(--color-background);
  }
}

.segmentLabel {
  min-width: 3rem;
  padding: 0 0.75rem;
  line-height: 2.5rem;
  outline-offset: 1px;
}

.toggle {
  width: auto;
  min-width: 2.75rem;
  height: 3rem;
  padding-inline: 0.5rem;
  border: none;
  border-radius: 0.75rem;
  background: var(--color-surface-raised);
}

.menuItem {
  min-height: 2.75rem;
  font-size: 0.9375rem;
  font-weight: 500;
}

.modalTitle {
  font: 700 var(--mantine-h2-font-size) / var(--mantine-h2-line-height) var(--mantine-font-family-headings);
  text-transform: uppercase;
  overflow-wrap: anywhere;
}
