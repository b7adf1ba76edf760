import { Group, Paper, Text, Title } from '@mantine/core';
import { useId, type ReactNode } from 'react';

interface PanelProps {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Panel({ title, subtitle, actions, children }: PanelProps): ReactNode {
  const titleId = useId();
  return (
    <Paper component="section" aria-labelledby={titleId} radius="lg" px="lg" pt="sm" pb="md" miw={0}>
      <Group justify="space-between" gap="xs" mb={4}>
        <Group gap="sm" mih={48}>
          <Title id={titleId} order={2} size="h3">
            {title}
          </Title>
          <Text size="sm" c="dimmed" component="div">
            {subtitle}
          </Text>
        </Group>
        <Group gap="sm">{actions}</Group>
      </Group>
      {children}
    </Paper>
  );
}
