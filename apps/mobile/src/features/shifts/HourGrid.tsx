import { MIN_TARGET_SIZE, RADII } from '@fitness/design-system';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable, Text } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export function HourGrid({ value, onChange }: { value: number; onChange: (hour: number) => void }): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useServices();

  function selectHour(hour: number): void {
    haptics.playEffect('selection');
    onChange(hour);
  }

  return (
    <View role="radiogroup" aria-label="Hour" style={styles.grid}>
      {HOURS.map((hour) => (
        <Pressable
          key={hour}
          role="radio"
          aria-checked={hour === value}
          onPress={() => selectHour(hour)}
          style={[styles.cell, { backgroundColor: hour === value ? colors.text : colors.surfaceRaised }]}
        >
          <Text variant="section" color={hour === value ? 'background' : 'text'}>
            {String(hour).padStart(2, '0')}
          </Text>
        </Pressable>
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
