import type { Exercise } from '@fitness/exercises';
import { ActionIcon, Box, Group, Text, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Check, Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { MovementFigure } from '../../components/MovementThumbnail';
import { formatFocusAreaList } from '../../formatting/movements';
import { ExerciseDialog } from './ExerciseDialog';
import { startExerciseDrag } from './ExerciseDropArea';

interface ExerciseTileProps {
  exercise: Exercise;
  isInProgram: boolean;
  onAdd: () => void;
}

export function ExerciseTile({ exercise, isInProgram, onAdd }: ExerciseTileProps): ReactNode {
  const [isDialogOpen, dialog] = useDisclosure();
  return (
    <Box
      component="li"
      bg="var(--color-surface-raised)"
      c="var(--color-text)"
      bdrs="md"
      style={{ colorScheme: 'dark' }}
      draggable
      onDragStart={(event) => startExerciseDrag(event, exercise)}
    >
      <UnstyledButton
        aria-label={`Watch ${exercise.name}`}
        title="Watch the demonstration"
        display="block"
        w="100%"
        h={94}
        px="sm"
        pt="xs"
        bdrs="md"
        style={{ outlineOffset: -2 }}
        onClick={dialog.open}
      >
        <MovementFigure movementId={exercise.id} />
      </UnstyledButton>
      <Group gap={2} wrap="nowrap" pl="sm" pr="xs" pt={2} pb="xs">
        <Box flex={1} miw={0}>
          <Text fz={15} fw={600} lh={1.15}>
            {exercise.name}
          </Text>
          <Text fz={13} c="dimmed" truncate>
            {formatFocusAreaList(exercise.focusAreas.slice(0, 2))}
          </Text>
        </Box>
        <ActionIcon
          aria-label={isInProgram ? `Add ${exercise.name} again` : `Add ${exercise.name}`}
          variant={isInProgram ? 'textAccent' : 'inverse'}
          size={32}
          radius="xl"
          onClick={onAdd}
        >
          {isInProgram ? <Check size={18} /> : <Plus size={18} strokeWidth={2.5} />}
        </ActionIcon>
      </Group>
      {isDialogOpen && <ExerciseDialog exercise={exercise} onAdd={onAdd} onClose={dialog.close} />}
    </Box>
  );
}
