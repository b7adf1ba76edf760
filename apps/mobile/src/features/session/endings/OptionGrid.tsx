import { MIN_TARGET_SIZE, RADII, SPACING } from '@fitness/design-system';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SelectionPressable, Text } from '../../../components';
import { useIsLargeText, useTheme } from '../../../theme';

const HALF_GAP = 3;
/** Just under 100, so that rounding never wraps the last cell of a row. */
const ROW_WIDTH_PERCENT = 99.9;

interface OptionGridProps<Value> {
  title: string;
  note: string;
  options: readonly { value: Value; label: string }[];
  labelVariant: 'bodyStrong' | 'button';
  columnCount: number;
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** An optional single choice. Pressing the selected option clears it. */
export function OptionGrid<Value>(props: OptionGridProps<Value>): ReactNode {
  const { title, note, options, labelVariant, columnCount, value, onChange } = props;
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.group}>
      <View style={styles.header}>
        <Text variant="section">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      </View>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <View key={option.label} style={[styles.cell, { width: `${ROW_WIDTH_PERCENT / columnCount}%` }]}>
              <SelectionPressable
                role="radio"
                aria-checked={isSelected}
                onPress={() => onChange(isSelected ? null : option.value)}
                style={[
                  styles.option,
                  isLargeText && styles.padded,
                  { backgroundColor: isSelected ? colors.text : colors.surfaceRaised },
                ]}
              >
                <Text variant={labelVariant} color={isSelected ? 'background' : 'text'} align="center">
                  {option.label}
                </Text>
              </SelectionPressable>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: 6, gap: 10 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
  padded: { paddingHorizontal: SPACING.xs },
  option: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.tile,
    justifyContent: 'center',
  },
});
