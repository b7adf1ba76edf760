import { HERO_BACKGROUND, STRIPE, THEME_COLORS, type ColorToken } from '@fitness/design-system';
import type { ConvertCSSVariablesInput } from '@mantine/core';

const { light, dark } = THEME_COLORS;

// light-dark() resolves per element, so `color-scheme` keeps a hero card dark and a printed page light.
function createColorVariables(): Record<string, string> {
  const tokens = Object.keys(dark) as ColorToken[];
  return Object.fromEntries(
    tokens.map((token) => [
      `--color-${token.replace(/[A-Z]/g, '-$&').toLowerCase()}`,
      `light-dark(${light[token]}, ${dark[token]})`,
    ]),
  );
}

function createStripeBackground(): string {
  const stops = STRIPE.silverStops.map(({ color, offset }) => `${color} ${offset * 100}%`).join(', ');
  return `linear-gradient(90deg, ${stops}) center / 100% ${STRIPE.silverFraction * 100}% no-repeat ${dark.accent}`;
}

function createHeroBackground(): string {
  const { centerX, centerY, centerColor, edgeColor, gridSize, gridColor, gridOpacity } = HERO_BACKGROUND;
  const gridLine = `color-mix(in srgb, ${gridColor} ${gridOpacity * 100}%, transparent) 0 1px, transparent 1px ${gridSize}px`;
  return [
    `repeating-linear-gradient(0deg, ${gridLine})`,
    `repeating-linear-gradient(90deg, ${gridLine})`,
    `radial-gradient(at ${centerX} ${centerY}, ${centerColor}, ${edgeColor}) ${edgeColor}`,
  ].join(', ');
}

const MANTINE_COLOR_VARIABLES = {
  '--mantine-color-body': 'var(--color-surface)',
  '--mantine-color-text': 'var(--color-text)',
  '--mantine-color-dimmed': 'var(--color-text-secondary)',
  '--mantine-color-placeholder': 'var(--color-text-tertiary)',
  '--mantine-color-anchor': 'var(--color-accent-text)',
  '--mantine-color-error': 'var(--color-warning)',
  '--mantine-color-disabled': 'var(--color-surface-raised)',
  '--mantine-color-disabled-color': 'var(--color-text-tertiary)',
};

export function resolveCssVariables(): ConvertCSSVariablesInput {
  return {
    variables: {
      ...createColorVariables(),
      '--color-primary': `light-dark(${light.text}, ${dark.accent})`,
      '--color-on-primary': `light-dark(${light.accent}, ${dark.onAccent})`,
      '--stripe-background': createStripeBackground(),
      '--hero-background': createHeroBackground(),
    },
    light: MANTINE_COLOR_VARIABLES,
    dark: MANTINE_COLOR_VARIABLES,
  };
}
