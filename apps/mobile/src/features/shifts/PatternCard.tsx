import { RADII, SPACING } from '@fitness/design-system';
import type { ShiftPattern } from '@fitness/programs';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Card, CheckBadge, SelectionPressable, Spacer, Text } from '../../components';
import { useIsLargeText, useTheme } from '../../theme';

const PREVIEW_DAY_COUNT = 9;
const MAX_SHORT_NAME_LENGTH = 6;
const RADIO_SIZE = 20;

function PatternPreview({ pattern }: { pattern: ShiftPattern | null }): ReactNode {
  const { colors } = useTheme();

  function getDayStyle(dayIndex: number): ViewStyle {
    if (!pattern) return { borderColor: colors.outline, borderStyle: 'dashed' };
    if (pattern[dayIndex % pattern.length] === 1)
      return { backgroundColor: colors.accent, borderColor: colors.accentText };
    return { backgroundColor: colors.divider, borderColor: colors.divider };
  }

  return (
    <View style={styles.preview}>
      {Array.from({ length: PREVIEW_DAY_COUNT }, (_, dayIndex) => (
        <View key={dayIndex} style={[styles.previewDay, getDayStyle(dayIndex)]} />
      ))}
    </View>
  );
}

interface PatternCardProps {
  name: string;
  description: string;
  /** Null draws an empty pattern. */
  pattern: ShiftPattern | null;
  isSelected: boolean;
  onPress: () => void;
}

export function PatternCard({ name, description, pattern, isSelected, onPress }: PatternCardProps): ReactNode {
  const { colors, isDark } = useTheme();
  const isLargeText = useIsLargeText();
  const gridWidth = name.length > MAX_SHORT_NAME_LENGTH ? '56%' : '30%';
  const selectedOutline = [styles.selected, { outlineColor: isDark ? colors.accent : colors.text }];
  return (
    <SelectionPressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={{ flexBasis: isLargeText ? '100%' : gridWidth, flexGrow: 1 }}
    >
      <Card style={[styles.card, isSelected && selectedOutline]}>
        <View style={styles.header}>
          <Text variant="heading" size={22} style={styles.name}>
            {name}
          </Text>
          {isSelected ? (
            <CheckBadge size={RADIO_SIZE} variant="inverse" />
          ) : (
            <View style={[styles.radio, { borderColor: colors.outline }]} />
          )}
        </View>
        <Text variant="caption" size={13} color="textSecondary">
          {description}
        </Text>
        <Spacer />
        <PatternPreview pattern={pattern} />
      </Card>
    </SelectionPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    paddingLeft: 11,
    paddingRight: SPACING.xxs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  selected: { outlineWidth: 2, outlineStyle: 'solid', outlineOffset: -2 },
  header: {
    marginRight: 7,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xxs,
  },
  name: { flexShrink: 1 },
  radio: { width: RADIO_SIZE, height: RADIO_SIZE, borderWidth: 1, borderRadius: RADII.full },
  preview: { marginRight: 7, marginTop: SPACING.xs, flexDirection: 'row', gap: 3 },
  previewDay: { flex: 1, maxWidth: 14, height: 13, borderWidth: 1, borderRadius: 3 },
});
