import { RADII, SPACING, type ColorToken } from '@fitness/design-system';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../../components';
import { useTheme } from '../../../theme';
import { useSession, useSessionStore } from '../store/SessionStoreContext';
import { selectBannerContent, type BannerTone } from './bannerContent';
import { ControlButton } from './ControlButton';
import { fitLineFontSize } from './textFit';
import { useHudLayout } from './useHudLayout';

const FONT_SIZE = 32;
const ICON_SIZE = 30;
const SKIP_BUTTON_WIDTH = 96;

const PALETTES: Record<BannerTone, { fill: ColorToken; label: ColorToken }> = {
  warning: { fill: 'warningFill', label: 'onAccent' },
  accent: { fill: 'accent', label: 'onAccent' },
  neutral: { fill: 'surface', label: 'text' },
  idle: { fill: 'surface', label: 'textTertiary' },
};

export function HintBanner(): ReactNode {
  const { colors } = useTheme();
  const { dispatch } = useSessionStore();
  const { text, tone, icon, hasSkipOffer } = useSession(selectBannerContent);
  const { fill, label } = PALETTES[tone];
  const textWidth = useHudLayout().banner.width - (hasSkipOffer ? SKIP_BUTTON_WIDTH : ICON_SIZE) - SPACING.xl;
  return (
    <View style={styles.row}>
      <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
        {icon && <Icon icon={icon} size={ICON_SIZE} strokeWidth={2.5} color={label} />}
        <Text variant="heading" size={fitLineFontSize(text, textWidth, FONT_SIZE)} maxScale={1} color={label}>
          {text}
        </Text>
      </View>
      {hasSkipOffer && (
        <View style={styles.skip}>
          <ControlButton icon={SkipForward} label="Skip it" onPress={() => dispatch({ type: 'skipExercise' })} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: SPACING.xs },
  banner: {
    flex: 1,
    borderRadius: RADII.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  skip: { width: SKIP_BUTTON_WIDTH },
});
