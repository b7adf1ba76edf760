import { SPACING } from '@fitness/design-system';
import { findShiftPreset, SHIFT_PRESETS, type ShiftPattern } from '@fitness/programs';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CustomPatternCard } from './CustomPatternCard';
import { PatternCard } from './PatternCard';

export function PatternPicker({
  pattern,
  onChange,
}: {
  pattern: ShiftPattern;
  onChange: (pattern: ShiftPattern) => void;
}): ReactNode {
  const matchingPreset = findShiftPreset(pattern);
  // A custom pattern can equal a preset while it is being edited, so this is not derived from `pattern`.
  const [isCustom, setIsCustom] = useState(!matchingPreset);

  function selectPreset(presetPattern: ShiftPattern): void {
    setIsCustom(false);
    onChange(presetPattern);
  }

  return (
    <>
      <View role="radiogroup" aria-label="Shift pattern" style={styles.grid}>
        {SHIFT_PRESETS.map((preset) => (
          <PatternCard
            key={preset.name}
            {...preset}
            isSelected={!isCustom && preset === matchingPreset}
            onPress={() => selectPreset(preset.pattern)}
          />
        ))}
        <PatternCard
          name="Custom"
          description="Your own days"
          pattern={isCustom ? pattern : null}
          isSelected={isCustom}
          onPress={() => setIsCustom(true)}
        />
      </View>
      {isCustom && <CustomPatternCard pattern={pattern} onChange={onChange} />}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
