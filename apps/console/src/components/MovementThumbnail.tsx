import { STANDING_POSE } from '@fitness/design-system';
import { getThumbnailPose } from '@fitness/exercises';
import { Box } from '@mantine/core';
import { memo, type ReactNode } from 'react';
import { findMovement } from '../formatting/movements';
import { Figure } from './Figure';

interface MovementProps {
  /** The id of an exercise or an assessment type. */
  movementId: string;
}

export const MovementFigure = memo(function MovementFigure({ movementId }: MovementProps): ReactNode {
  const movement = findMovement(movementId);
  return <Figure pose={movement ? getThumbnailPose(movement) : STANDING_POSE} />;
});

export function MovementThumbnail({ movementId }: MovementProps): ReactNode {
  return (
    <Box
      component="span"
      display="block"
      w={64}
      h={52}
      p={3}
      flex="none"
      bdrs={12}
      bg="var(--color-surface-raised)"
      style={{ colorScheme: 'dark' }}
    >
      <MovementFigure movementId={movementId} />
    </Box>
  );
}
