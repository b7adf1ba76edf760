import { RADII, SPACING } from '@fitness/design-system';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText, useTheme } from '../../theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { TONE_COLORS } from './tones';
import { useAnnouncement } from './useAnnouncement';

export interface NoticeContent {
  title: string;
  description?: string;
  icon?: LucideIcon;
}

interface NoticeProps extends NoticeContent, PropsWithChildren {
  tone?: 'warning' | 'accent' | 'danger';
  /** Whether screen readers announce the notice when it appears. */
  isAlert?: boolean;
}

export function Notice({
  title,
  description,
  icon = CircleAlert,
  tone = 'warning',
  isAlert,
  children,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = TONE_COLORS[tone];
  useAnnouncement(isAlert ? `${title}. ${description ?? ''}` : null);
  return (
    <View style={[styles.notice, !isLargeText && styles.inline, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} isScalable />
      <View style={[styles.body, !isLargeText && styles.inlineBody]}>
        <View accessible role={isAlert ? 'alert' : undefined}>
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
          {description !== undefined && <Text variant="caption">{description}</Text>}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: 14,
    paddingVertical: 13,
    borderRadius: RADII.notice,
    columnGap: SPACING.sm,
    rowGap: SPACING.xxs,
  },
  inline: { flexDirection: 'row' },
  body: { gap: SPACING.xs },
  inlineBody: { flex: 1 },
});
