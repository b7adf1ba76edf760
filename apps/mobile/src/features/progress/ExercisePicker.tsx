import { MIN_TARGET_SIZE, RADII, SPACING } from '@fitness/design-system';
import type { Exercise } from '@fitness/exercises';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ExerciseThumbnail, Icon, Pressable, RadioList, Sheet, Text } from '../../components';
import { useTheme } from '../../theme';

interface ExercisePickerProps {
  exercises: readonly Exercise[];
  value: Exercise;
  onChange: (exercise: Exercise) => void;
}

export function ExercisePicker({ exercises, value, onChange }: ExercisePickerProps): ReactNode {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function selectExercise(exercise: Exercise): void {
    onChange(exercise);
    setIsOpen(false);
  }

  return (
    <>
      <Pressable
        aria-label={`Exercise: ${value.name}`}
        onPress={() => setIsOpen(true)}
        style={[styles.button, { backgroundColor: colors.surfaceRaised }]}
      >
        <Text variant="bodyStrong" style={styles.name}>
          {value.name}
        </Text>
        <Icon icon={ChevronDown} size={18} isScalable />
      </Pressable>
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)} overline="Rep quality" title="Choose an exercise">
        <RadioList
          label="Exercise"
          options={exercises.map((exercise) => ({
            value: exercise,
            title: exercise.name,
            leading: <ExerciseThumbnail movement={exercise} />,
          }))}
          value={value}
          onChange={selectExercise}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.tile,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  name: { flexShrink: 1 },
});
