import { getExercise, isExerciseId, type Exercise } from '@fitness/exercises';
import { Group, Stack } from '@mantine/core';
import { Plus } from 'lucide-react';
import type { DragEvent, ReactNode } from 'react';

const EXERCISE_DRAG_TYPE = 'application/x-exercise-id';

export function startExerciseDrag(event: DragEvent, exercise: Exercise): void {
  event.dataTransfer.setData(EXERCISE_DRAG_TYPE, exercise.id);
  event.dataTransfer.effectAllowed = 'copy';
}

interface ExerciseDropAreaProps {
  onAdd: (exercise: Exercise) => void;
  children: ReactNode;
}

export function ExerciseDropArea({ onAdd, children }: ExerciseDropAreaProps): ReactNode {
  function allowExerciseDrop(event: DragEvent): void {
    if (event.dataTransfer.types.includes(EXERCISE_DRAG_TYPE)) event.preventDefault();
  }

  function addDroppedExercise(event: DragEvent): void {
    const exerciseId = event.dataTransfer.getData(EXERCISE_DRAG_TYPE);
    if (isExerciseId(exerciseId)) onAdd(getExercise(exerciseId));
  }

  return (
    <Stack gap={0} flex={1} onDragOver={allowExerciseDrop} onDrop={addDroppedExercise}>
      {children}
      <Group
        justify="center"
        gap="xs"
        flex={1}
        mih={56}
        c="dimmed"
        fz={15}
        bd="1.5px dashed var(--color-divider)"
        bdrs={18}
      >
        <Plus size={18} />
        Add from the library, or drag an exercise here
      </Group>
    </Stack>
  );
}
