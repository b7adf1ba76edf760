import type { AttentionItem } from '@fitness/api-contract/staff';
import { Button, Group, Paper, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { StatusChip } from '../../components/StatusChip';
import { useDateFormats } from '../../formatting/useDateFormats';
import { MEMBER_STATUS_CHIPS } from '../roster/memberStatusChips';
import { describeAttentionItem } from './describeAttentionItem';
import { MarkReviewedButton } from './MarkReviewedButton';

export function AttentionCard({ item }: { item: AttentionItem }): ReactNode {
  const { member, kind, subjectId } = item;
  const { label, time, detail, linkLabel, linkPath } = describeAttentionItem(item, useDateFormats());
  const borderColor = kind === 'painStop' ? 'var(--color-danger)' : 'transparent';

  return (
    <Paper
      component="article"
      aria-label={`${member.name}: ${label}`}
      flex="1 1 17.5rem"
      radius="lg"
      p={15}
      bd={`1.5px solid ${borderColor}`}
    >
      <Stack gap={0} h="100%">
        <Group justify="space-between" gap={4}>
          <StatusChip {...MEMBER_STATUS_CHIPS[kind]} label={label} />
          <Text size="sm" c="dimmed">
            {time}
          </Text>
        </Group>
        <Title order={3} size="h2" fz={26} mt="sm">
          {member.name}
        </Title>
        <Text fz={15} c="dimmed" mt={2} mb="sm">
          {detail}
        </Text>
        <Group justify="space-between" gap={0} mt="auto" mr={-10}>
          <Button
            component={Link}
            to={`/members/${member.id}${linkPath}`}
            px={{ base: 10, lg: 'md' }}
            fz={{ base: 17, lg: 19 }}
          >
            {linkLabel}
          </Button>
          <MarkReviewedButton memberId={member.id} kind={kind} subjectId={subjectId} />
        </Group>
      </Stack>
    </Paper>
  );
}
