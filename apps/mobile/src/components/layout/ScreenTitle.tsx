import { SPACING } from '@fitness/design-system';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../theme';
import { Text } from '../content/Text';

interface ScreenTitleProps {
  title: string;
  overline?: string;
  description?: ReactNode;
  /** Shown beside the title, or below it with large text. */
  trailing?: ReactNode;
}

export function ScreenTitle({ title, overline, description, trailing }: ScreenTitleProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.block}>
      <View style={isLargeText ? styles.stacked : styles.inline}>
        <View style={isLargeText ? styles.stackedTitles : styles.inlineTitles}>
          {overline !== undefined && (
            <Text variant="overline" color="textTertiary">
              {overline}
            </Text>
          )}
          <Text role="heading" aria-level={1} variant="title">
            {title}
          </Text>
        </View>
        {trailing}
      </View>
      {description !== undefined && <Text color="textSecondary">{description}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.xs, marginBottom: 2 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  inlineTitles: { flex: 1 },
  stacked: { alignItems: 'flex-start', gap: SPACING.xs },
  stackedTitles: { alignSelf: 'stretch' },
});
