import { VIEW_LABELS, type Exercise } from '@fitness/exercises';
import { Button, Group, Stack, Text } from '@mantine/core';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { Dialog } from '../../components/Dialog';
import { HeroCard } from '../../components/HeroCard';
import { StatusChip } from '../../components/StatusChip';
import { formatFocusAreaList } from '../../formatting/movements';
import { Demonstration } from './Demonstration';

interface ExerciseDialogProps {
  exercise: Exercise;
  onAdd: () => void;
  onClose: () => void;
}

export function ExerciseDialog({ exercise, onAdd, onClose }: ExerciseDialogProps): ReactNode {
  function addAndClose(): void {
    onAdd();
    onClose();
  }

  return (
    <Dialog title={exercise.name} onClose={onClose}>
      <Stack gap="sm">
        <HeroCard h={280} p="md">
          <Demonstration exercise={exercise} />
        </HeroCard>
        <Group gap="xs">
          <StatusChip label={formatFocusAreaList(exercise.focusAreas)} />
          <StatusChip label={VIEW_LABELS[exercise.view].setup} />
          {exercise.hasPersonalRange && (
            <StatusChip label={`${exercise.angleName} ${exercise.startDegrees}° to ${exercise.targetDegrees}°`} />
          )}
        </Group>
        <Text>{exercise.instructions}</Text>
        <Text size="sm" c="dimmed">
          {exercise.placement.title}. {exercise.placement.detail}
        </Text>
        <Button variant="primary" ml="auto" mt="xs" leftSection={<Plus size={20} />} onClick={addAndClose}>
          Add to program
        </Button>
      </Stack>
    </Dialog>
  );
}
