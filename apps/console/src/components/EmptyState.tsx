import { Center, Group, Stack, Text } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { TONE_STYLES, type Tone } from './tone';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  description: string;
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, tone = 'neutral', title, description, children }: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" ta="center" gap={4} py="xl">
      <Center w={56} h={56} mb="xs" bdrs="50%" style={TONE_STYLES[tone]}>
        <Icon size={26} />
      </Center>
      <Text size="lg" fw={600}>
        {title}
      </Text>
      <Text c="dimmed" maw={440} style={{ textWrap: 'balance' }}>
        {description}
      </Text>
      {children && (
        <Group justify="center" gap="sm" mt="sm">
          {children}
        </Group>
      )}
    </Stack>
  );
}
