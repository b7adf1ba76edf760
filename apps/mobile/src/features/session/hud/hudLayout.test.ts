import { expect, it } from 'vitest';
import { calculateHudLayout } from './hudLayout';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

it('keeps the HUD inside the safe area', () => {
  const layout = calculateHudLayout({ width: 390, height: 844 }, { ...NO_INSETS, top: 50, bottom: 34 });

  expect(layout).toMatchObject({ buttons: { top: 50 }, controls: { top: 742, height: 68 } });
});

it('shrinks only the preview on a small phone', () => {
  const layout = calculateHudLayout({ width: 360, height: 640 }, { ...NO_INSETS, top: 24 });

  expect(layout).toMatchObject({
    counter: { height: 120 },
    preview: { width: 213, height: 284 },
    banner: { height: 60 },
    controls: { height: 68 },
  });
});

it('gives the preview a 4:3 shape in landscape', () => {
  const { preview } = calculateHudLayout({ width: 844, height: 390 }, NO_INSETS);

  expect(preview.width / preview.height).toBeCloseTo(4 / 3);
});
