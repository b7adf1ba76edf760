import type { Side } from '@fitness/exercises';
import { Box, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { formatMovementName } from '../formatting/movements';
import { MovementThumbnail } from './MovementThumbnail';

interface MovementRowProps {
  movementId: string;
  side?: Side | null;
  detail?: ReactNode;
  children?: ReactNode;
}

export function MovementRow({ movementId, side, detail, children }: MovementRowProps): ReactNode {
  return (
    <Group gap="sm" wrap="nowrap">
      <MovementThumbnail movementId={movementId} />
      <Box flex={1} miw={0}>
        <Text fw={600} c="var(--color-text)">
          {formatMovementName(movementId, side)}
        </Text>
        <Text size="sm" c="dimmed" component="div">
          {detail}
        </Text>
      </Box>
      {children}
    </Group>
  );
}
