import { findItemProblem, type PrescribedItem } from '@fitness/api-contract/staff';
import { getExercise } from '@fitness/exercises';
import { estimateItemSeconds, formatDaysOfWeek, formatDuration, WEEKDAYS } from '@fitness/programs';
import type { DraggableProvidedDragHandleProps } from '@hello-pangea/dnd';
import { Box, Button, Group, Text, UnstyledButton } from '@mantine/core';
import { ChevronDown, ChevronUp, GripVertical, Trash2, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { MovementThumbnail } from '../../components/MovementThumbnail';
import { StatusChip } from '../../components/StatusChip';
import classes from './ItemCard.module.css';
import type { ItemChange } from './itemChanges';
import { ItemFields } from './ItemFields';
import { formatDosage } from './itemTexts';
import { toProgramItem } from './programItems';

interface ItemCardProps {
  item: PrescribedItem;
  change: ItemChange | null;
  isOpen: boolean;
  dragHandleProps: DraggableProvidedDragHandleProps | null;
  onToggle: () => void;
  onChange: (changes: Partial<PrescribedItem>) => void;
  onRemove: () => void;
}

function DayInitials({ daysOfWeek }: { daysOfWeek: readonly number[] }): ReactNode {
  return (
    <div role="img" aria-label={formatDaysOfWeek(daysOfWeek)} className={classes.days}>
      {WEEKDAYS.map(({ value, label }) => (
        <span key={value} data-due={daysOfWeek.includes(value)}>
          {label.charAt(0)}
        </span>
      ))}
    </div>
  );
}

export function ItemCard({
  item,
  change,
  isOpen,
  dragHandleProps,
  onToggle,
  onChange,
  onRemove,
}: ItemCardProps): ReactNode {
  const { name, stageCount } = getExercise(item.exerciseId);
  const problem = findItemProblem(item);

  return (
    <>
      <div className={classes.summary}>
        <div aria-label={`Reorder ${name}`} className={`${classes.handle} mantine-focus-auto`} {...dragHandleProps}>
          <GripVertical size={18} />
        </div>
        <MovementThumbnail movementId={item.exerciseId} />
        <Box flex={1} miw={0}>
          <Group gap="0 8px" mih={28}>
            <UnstyledButton aria-expanded={isOpen} className={classes.toggle} onClick={onToggle}>
              {name}
            </UnstyledButton>
            {stageCount > 1 && (
              <Text size="sm" c="dimmed">
                {stageCount} stages
              </Text>
            )}
            {change === 'added' && <StatusChip tone="accent" label="New" />}
            {change === 'changed' && <StatusChip label="Changed" />}
          </Group>
          <Text size="sm" c="dimmed">
            {formatDosage(item)}
          </Text>
        </Box>
        {isOpen ? (
          <Button variant="textDanger" leftSection={<Trash2 size={17} />} onClick={onRemove}>
            Remove
          </Button>
        ) : (
          <DayInitials daysOfWeek={item.daysOfWeek} />
        )}
        <Text variant="metric" miw={48} ta="right">
          {formatDuration(estimateItemSeconds(toProgramItem(item)))}
        </Text>
        {isOpen ? <ChevronUp size={20} /> : <ChevronDown size={20} />}
      </div>
      {isOpen && <ItemFields item={item} onChange={onChange} />}
      {problem && (
        <Group role="alert" gap="xs" wrap="nowrap" px="md" pb="sm" c="var(--color-warning)" fz="sm" fw={600}>
          <TriangleAlert size={16} />
          {problem}
        </Group>
      )}
    </>
  );
}
