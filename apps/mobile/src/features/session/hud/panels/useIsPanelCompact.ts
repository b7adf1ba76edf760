import { useIsLargeText } from '../../../../theme';
import { useHudLayout } from '../useHudLayout';

const MIN_REGULAR_HEIGHT = 400;

export function useIsPanelCompact(): boolean {
  const isLargeText = useIsLargeText();
  const { card } = useHudLayout();
  return isLargeText || card.height < MIN_REGULAR_HEIGHT;
}
