import { MIN_TARGET_SIZE, RADII, SPACING } from '@fitness/design-system';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { Text } from '../content/Text';
import { SelectionPressable } from './SelectionPressable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes each segment to its label. Required inside a row, where Yoga gives growing segments the row's whole width. */
  isCompact?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isCompact,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.surfaceRaised }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <SelectionPressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isCompact && styles.growing]}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.text }]}>
              <Text variant="bodyStrong" size={15} maxScale={1.5} color={isSelected ? 'background' : 'textSecondary'}>
                {option.label}
              </Text>
            </View>
          </SelectionPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: SPACING.xxs, borderRadius: RADII.tile },
  growing: { flexGrow: 1 },
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, paddingVertical: SPACING.xxs },
  segment: {
    flexGrow: 1,
    paddingHorizontal: SPACING.sm,
    borderRadius: 9,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
