import { MIN_TARGET_SIZE, RADII, type ColorToken } from '@fitness/design-system';
import { DAYS_PER_WEEK } from '@fitness/programs';
import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { SelectionPressable, Text } from '../../components';
import { useTheme } from '../../theme';

export const DAY_CELL_WIDTH: DimensionValue = `${Math.floor(10_000 / DAYS_PER_WEEK) / 100}%`;

export type DayCellVariant = 'offShift' | 'onShift' | 'rotationStart';

const PALETTES: Record<DayCellVariant, { text: ColorToken; fill: ColorToken; border: ColorToken }> = {
  offShift: { text: 'textSecondary', fill: 'surface', border: 'surface' },
  onShift: { text: 'onAccent', fill: 'accent', border: 'accentText' },
  rotationStart: { text: 'background', fill: 'text', border: 'text' },
};

interface DayCellProps {
  text: string;
  label: string;
  variant: DayCellVariant;
  isToday?: boolean;
  /** Marks a trade or overtime with a dashed outline. */
  isFlipped?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function DayCell({ text, label, variant, isToday, isFlipped, isDisabled, onPress }: DayCellProps): ReactNode {
  const { colors } = useTheme();
  const palette = PALETTES[variant];
  return (
    <SelectionPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, { borderColor: isFlipped ? colors.text : colors.surface }]}
    >
      <View
        style={[
          styles.tile,
          { backgroundColor: colors[palette.fill], borderColor: colors[palette.border] },
          isDisabled && styles.disabled,
        ]}
      >
        <Text variant="section" color={palette.text}>
          {text}
        </Text>
        {isToday && <View style={[styles.todayMark, { backgroundColor: colors[palette.text] }]} />}
      </View>
    </SelectionPressable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: DAY_CELL_WIDTH,
    height: MIN_TARGET_SIZE,
    padding: 2,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADII.button,
  },
  tile: { flex: 1, borderWidth: 1, borderRadius: RADII.tile, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  todayMark: { position: 'absolute', bottom: 5, width: 18, height: 2 },
});
