import { MIN_TARGET_SIZE, SPACING } from '@fitness/design-system';
import type { ViewSize } from '@fitness/pose-estimation';
import type { EdgeInsets } from 'react-native-safe-area-context';

const GUTTER = SPACING.sm;
const GAP = SPACING.xs;
const GAUGE_WIDTH = 32;
const GAUGE_GAP = 6;
const PORTRAIT = { frameAspectRatio: 3 / 4, counterHeight: 120, counterInset: 6, bannerHeight: 60, controlsHeight: 68 };
const LANDSCAPE = { frameAspectRatio: 4 / 3, counterWidth: 170, titleHeight: 72, bannerHeight: 54, controlsWidth: 116 };

export interface Rect extends ViewSize {
  left: number;
  top: number;
}

/** The zones are positioned absolutely, so a rotation moves the camera view and does not remount it. */
export interface HudLayout {
  isLandscape: boolean;
  title: Rect;
  buttons: Rect;
  counter: Rect;
  /** Encloses `preview` and `gauge`. A card replaces both between sets. */
  card: Rect;
  preview: Rect;
  gauge: Rect;
  banner: Rect;
  controls: Rect;
}

function fitPreviewAndGauge(card: Rect, frameAspectRatio: number): Pick<HudLayout, 'preview' | 'gauge'> {
  const availableWidth = card.width - GAUGE_GAP - GAUGE_WIDTH;
  const width = Math.min(availableWidth, card.height * frameAspectRatio);
  const height = width / frameAspectRatio;
  const left = card.left + (availableWidth - width) / 2;
  const top = card.top + (card.height - height) / 2;
  return {
    preview: { left, top, width, height },
    gauge: { left: left + width + GAUGE_GAP, top, width: GAUGE_WIDTH, height },
  };
}

function calculatePortraitLayout({ left, top, width, height }: Rect): HudLayout {
  const { counterInset, counterHeight, bannerHeight, controlsHeight, frameAspectRatio } = PORTRAIT;
  const titleInset = MIN_TARGET_SIZE + GAP;
  const buttons = { left, top, width, height: MIN_TARGET_SIZE };
  const title = { ...buttons, left: left + titleInset, width: width - 2 * titleInset };
  const counterTop = top + buttons.height;
  const counter = {
    left: left + counterInset,
    top: counterTop,
    width: width - 2 * counterInset,
    height: counterHeight,
  };
  const controls = { left, top: top + height - controlsHeight, width, height: controlsHeight };
  const banner = { left, top: controls.top - GAP - bannerHeight, width, height: bannerHeight };
  const cardTop = counterTop + counterHeight + GAP;
  const card = { left, top: cardTop, width, height: banner.top - GAP - cardTop };
  const zones = { title, buttons, counter, card, banner, controls };
  return { isLandscape: false, ...zones, ...fitPreviewAndGauge(card, frameAspectRatio) };
}

function calculateLandscapeLayout({ left, top, width, height }: Rect): HudLayout {
  const { counterWidth, titleHeight, bannerHeight, controlsWidth, frameAspectRatio } = LANDSCAPE;
  const title = { left, top, width: counterWidth, height: titleHeight };
  const counter = { left, top: top + titleHeight, width: counterWidth, height: height - titleHeight };
  const buttons = { left: left + width - controlsWidth, top, width: controlsWidth, height: MIN_TARGET_SIZE };
  const controls = { ...buttons, top: top + buttons.height + GAP, height: height - buttons.height - GAP };
  const cardLeft = left + counterWidth + GUTTER;
  const card = { left: cardLeft, top, width: buttons.left - GUTTER - cardLeft, height: height - GAP - bannerHeight };
  const banner = { ...card, top: top + height - bannerHeight, height: bannerHeight };
  const zones = { title, buttons, counter, card, banner, controls };
  return { isLandscape: true, ...zones, ...fitPreviewAndGauge(card, frameAspectRatio) };
}

export function calculateHudLayout(screen: ViewSize, insets: EdgeInsets): HudLayout {
  const left = Math.max(insets.left + GAP, GUTTER);
  const top = Math.max(insets.top, GUTTER);
  const width = screen.width - left - Math.max(insets.right, GUTTER);
  const height = screen.height - top - Math.max(insets.bottom, GUTTER);
  const content = { left, top, width, height };
  return screen.width > screen.height ? calculateLandscapeLayout(content) : calculatePortraitLayout(content);
}
