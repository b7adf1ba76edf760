import type { ViewSize } from '@fitness/pose-estimation';

// HUD text must be as large as its zone allows. `adjustsFontSizeToFit` would break a long word across lines instead.

/** The mean advance of a digit or capital in Barlow Condensed Bold, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.48;
const LOWERCASE_WIDTH_EM = 0.33;
export const TIGHT_LINE_HEIGHT_EM = 0.92;

const MIN_FONT_SIZE = 20;

/** For text that is not transformed to uppercase. */
export function estimateWidthEm(text: string): number {
  const lowercaseCount = text.match(/[a-z ]/g)?.length ?? 0;
  return lowercaseCount * LOWERCASE_WIDTH_EM + (text.length - lowercaseCount) * CHARACTER_WIDTH_EM;
}

export function fitLineFontSize(text: string, width: number, maxFontSize: number): number {
  return Math.min(maxFontSize, Math.floor(width / (text.length * CHARACTER_WIDTH_EM)));
}

/** Returns Infinity when a word is longer than `maxLineLength`. */
function countWrappedLines(text: string, maxLineLength: number): number {
  if (text.length <= maxLineLength) return 1;
  const breakIndex = text.lastIndexOf(' ', maxLineLength);
  return breakIndex === -1 ? Infinity : 1 + countWrappedLines(text.slice(breakIndex + 1), maxLineLength);
}

/** Returns the largest font size at which `text`, wrapped between words, fits in `box`. */
export function fitWrappedFontSize(text: string, box: ViewSize, maxFontSize: number): number {
  for (let fontSize = maxFontSize; fontSize > MIN_FONT_SIZE; fontSize -= 1) {
    const lineCount = countWrappedLines(text, Math.floor(box.width / (fontSize * CHARACTER_WIDTH_EM)));
    if (lineCount * fontSize * TIGHT_LINE_HEIGHT_EM <= box.height) return fontSize;
  }
  return MIN_FONT_SIZE;
}
