import { Box, Group, Text } from '@mantine/core';
import { TriangleAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { TONE_STYLES, type Tone } from './tone';

interface NoticeProps {
  title: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ReactNode;
  children?: ReactNode;
}

export function Notice({
  title,
  tone = 'warning',
  icon: Icon = TriangleAlert,
  action,
  children,
}: NoticeProps): ReactNode {
  return (
    <Group
      role={tone === 'warning' ? 'alert' : 'status'}
      gap="sm"
      px="md"
      py="sm"
      bdrs="md"
      style={TONE_STYLES[tone]}
      data-notice
    >
      <Icon size={20} />
      <Box flex="1 1 12rem">
        <Text fw={600}>{title}</Text>
        <Text size="sm" c="var(--color-text)" component="div">
          {children}
        </Text>
      </Box>
      {action}
    </Group>
  );
}

export function ErrorNotice({ error }: { error: { message: string } | null }): ReactNode {
  return error && <Notice title={error.message} />;
}
