import { CONTROL_HEIGHT, SPACING, type ColorToken } from '@fitness/design-system';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../theme';
import { Pressable } from '../controls/Pressable';
import { Icon } from './Icon';
import { Text } from './Text';

interface RowContentProps extends PropsWithChildren {
  title: string;
  titleColor?: ColorToken;
  subtitle?: string;
  icon?: LucideIcon;
  iconColor?: ColorToken;
  leading?: ReactNode;
  /** With large text, `value` and `trailing` move below the title. */
  value?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
}

interface RowProps extends RowContentProps {
  onPress?: () => void;
  'aria-label'?: string;
}

function RowContent({
  title,
  titleColor,
  subtitle,
  icon,
  iconColor = 'textSecondary',
  leading,
  value,
  trailing,
  hasChevron,
  children,
}: RowContentProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {icon && <Icon icon={icon} color={iconColor} isScalable />}
      {leading}
      <View style={styles.body}>
        <View style={isLargeText ? styles.stacked : styles.inline}>
          <View style={isLargeText ? styles.stackedLabels : styles.inlineLabels}>
            <Text variant="bodyStrong" color={titleColor}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="caption" color="textSecondary">
                {subtitle}
              </Text>
            )}
          </View>
          {value !== undefined && <Text color="textSecondary">{value}</Text>}
          {trailing}
        </View>
        {children && <View style={styles.details}>{children}</View>}
      </View>
      {hasChevron && <Icon icon={ChevronRight} size={20} color="textTertiary" isScalable />}
    </View>
  );
}

export function Row({ onPress, 'aria-label': label, ...contentProps }: RowProps): ReactNode {
  if (!onPress) return <RowContent {...contentProps} />;
  return (
    <Pressable aria-label={label} onPress={onPress}>
      <RowContent hasChevron {...contentProps} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    paddingVertical: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  body: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  inlineLabels: { flex: 1 },
  stacked: { alignItems: 'flex-start', gap: SPACING.xxs, paddingVertical: SPACING.xxs },
  stackedLabels: { alignSelf: 'stretch' },
  details: { paddingVertical: SPACING.xxs },
});
