import { Skeleton, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './LoadingRows.module.css';

export function LoadingRows({ label, rowCount = 3 }: { label: string; rowCount?: number }): ReactNode {
  return (
    <Stack role="status" aria-label={label} gap="sm" py={4} className={classes.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} height={50} radius="md" />
      ))}
    </Stack>
  );
}
