import { Center, Group, Paper, Stack, Text, Title } from '@mantine/core';
import { Check } from 'lucide-react';
import type { ReactNode } from 'react';
import { TONE_STYLES } from '../../components/tone';

interface SetupStepProps {
  stepNumber: number;
  title: string;
  description: string;
  isDone: boolean;
  isCurrent: boolean;
  children: ReactNode;
}

export function SetupStep({ stepNumber, title, description, isDone, isCurrent, children }: SetupStepProps): ReactNode {
  const borderColor = isCurrent ? 'var(--color-accent-text)' : 'transparent';
  return (
    <Paper
      component="section"
      aria-label={`Step ${stepNumber}: ${title}`}
      radius="lg"
      p="lg"
      bd={`1.5px solid ${borderColor}`}
    >
      <Stack gap="sm" h="100%">
        <Group gap="sm" wrap="nowrap">
          <Center
            w={36}
            h={36}
            bdrs="50%"
            ff="heading"
            fz={20}
            fw={700}
            style={TONE_STYLES[isDone ? 'accent' : 'neutral']}
          >
            {isDone ? <Check size={20} role="img" aria-label="Done" /> : stepNumber}
          </Center>
          <Title order={2}>{title}</Title>
        </Group>
        <Text c="dimmed">{description}</Text>
        <Group gap="xs" mt="auto">
          {children}
        </Group>
      </Stack>
    </Paper>
  );
}
