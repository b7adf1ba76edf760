import { MIN_TARGET_SIZE, RADII, SPACING } from '@fitness/design-system';
import type { Exercise } from '@fitness/exercises';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckBadge, ExerciseThumbnail, Icon, Pressable, Row, Sheet, Text } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme';

interface ExercisePickerProps {
  exercises: readonly Exercise[];
  value: Exercise;
  onChange: (exercise: Exercise) => void;
}

export function ExercisePicker({ exercises, value, onChange }: ExercisePickerProps): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function selectExercise(exercise: Exercise): void {
    haptics.playEffect('selection');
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
        <View role="radiogroup" aria-label="Exercise">
          {exercises.map((exercise) => (
            <Pressable
              key={exercise.id}
              role="radio"
              aria-checked={exercise === value}
              onPress={() => selectExercise(exercise)}
            >
              <Row
                title={exercise.name}
                leading={<ExerciseThumbnail movement={exercise} />}
                trailing={exercise === value && <CheckBadge variant="inverse" />}
              />
            </Pressable>
          ))}
        </View>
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
