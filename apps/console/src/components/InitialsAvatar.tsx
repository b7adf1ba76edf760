import { Avatar } from '@mantine/core';
import type { ReactNode } from 'react';

export function InitialsAvatar({ name, size = 36 }: { name: string; size?: number }): ReactNode {
  return (
    <Avatar
      name={name}
      size={size}
      variant="secondary"
      ff="heading"
      styles={{ placeholder: { fontSize: 16 } }}
      aria-hidden
    />
  );
}
