import { BRAND_COLORS } from './colors';

/** The shield with three chevrons. Each entry of `paths` is one SVG path, in draw order. */
export const LOGO = {
  width: 42,
  height: 49,
  viewBox: '0 0 42 49',
  paths: [
    { d: 'M21 0L42 7V24C42 35 33 44.5 21 49C9 44.5 0 35 0 24V7Z', fill: '#31373B' },
    { d: 'M21 9.2L42 21.8V24Q42 26.3 41.5 28.5L21 16.2L0.5 28.5Q0 26.3 0 24V21.8Z', fill: BRAND_COLORS.accent },
    { d: 'M21 17L41.33 29.2Q40.6 32.1 39 34.8L21 24L3 34.8Q1.4 32.1 0.67 29.2Z', fill: BRAND_COLORS.silver },
    { d: 'M21 24.8L38.65 35.4Q37.1 37.9 34.9 40.14L21 31.8L7.1 40.14Q4.9 37.9 3.35 35.4Z', fill: BRAND_COLORS.accent },
  ],
};

/** The reflective stripe: a horizontal silver gradient centered on lime. */
export const STRIPE = {
  highlightColor: '#FFFFFF',
  silverFraction: 0.36,
  silverStops: [
    { offset: 0, color: '#7F888E' },
    { offset: 0.38, color: '#DDE2E4' },
    { offset: 0.72, color: '#858E94' },
    { offset: 1, color: '#B9C0C4' },
  ],
};

/** The hero card's background: a radial gradient under a grid. */
export const HERO_BACKGROUND = {
  centerX: '70%',
  centerY: '42%',
  centerColor: '#2C3236',
  edgeColor: '#181B1D',
  gridSize: 12,
  gridColor: '#FFFFFF',
  gridOpacity: 0.024,
};
