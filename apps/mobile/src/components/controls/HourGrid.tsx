import { MIN_TARGET_SIZE, RADII } from '@fitness/design-system';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { Text } from '../content/Text';
import { SelectionPressable } from './SelectionPressable';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export function HourGrid({ value, onChange }: { value: number; onChange: (hour: number) => void }): ReactNode {
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label="Hour" style={styles.grid}>
      {HOURS.map((hour) => (
        <SelectionPressable
          key={hour}
          role="radio"
          aria-checked={hour === value}
          onPress={() => onChange(hour)}
          style={[styles.cell, { backgroundColor: hour === value ? colors.text : colors.surfaceRaised }]}
        >
          <Text variant="section" color={hour === value ? 'background' : 'text'}>
            {String(hour).padStart(2, '0')}
          </Text>
        </SelectionPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  cell: {
    flexBasis: '14%',
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
