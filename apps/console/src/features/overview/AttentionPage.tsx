import type { AttentionItem } from '@fitness/api-contract/staff';
import { Box, Group, Text } from '@mantine/core';
import { CircleCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useListQuery } from '../../api/useListQuery';
import type { Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { MemberLink } from '../../components/MemberLink';
import { PagedTable } from '../../components/PagedTable';
import { PageHeader } from '../../components/PageHeader';
import { Panel } from '../../components/Panel';
import { StatusChip } from '../../components/StatusChip';
import { formatStationAndShift } from '../../formatting/members';
import { formatPageRange } from '../../formatting/numbers';
import { useDateFormats, type DateFormats } from '../../formatting/useDateFormats';
import { MEMBER_STATUS_CHIPS } from '../roster/memberStatusChips';
import { describeAttentionItem } from './describeAttentionItem';
import { getAttentionKey } from './getAttentionKey';
import { MarkReviewedButton } from './MarkReviewedButton';
import { EMPTY_QUEUE_TEXTS, QUEUE_ORDER_TEXT } from './queueTexts';
import { useAttentionItems } from './useAttentionItems';

function ReasonCell({ item }: { item: AttentionItem }): ReactNode {
  const { label, detail, time } = describeAttentionItem(item, useDateFormats());
  return (
    <Group gap={4} py={4}>
      <Box w={200}>
        <StatusChip {...MEMBER_STATUS_CHIPS[item.kind]} label={label} />
      </Box>
      <Box flex="1 1 14rem">
        <Text inherit c="var(--color-text)">
          {detail}
        </Text>
        <Text size="sm">{time}</Text>
      </Box>
    </Group>
  );
}

function createColumns(formats: DateFormats): Column<AttentionItem>[] {
  return [
    {
      header: 'Member',
      renderCell: (item) => (
        <MemberLink
          member={item.member}
          path={`/members/${item.member.id}${describeAttentionItem(item, formats).linkPath}`}
        />
      ),
    },
    { header: 'Station, shift', visibleFrom: 'xl', renderCell: ({ member }) => formatStationAndShift(member) || '–' },
    { header: 'Reason', renderCell: (item) => <ReasonCell item={item} /> },
    {
      header: 'Actions',
      headerContent: null,
      width: 1,
      renderCell: ({ member, kind, subjectId }) => (
        <MarkReviewedButton memberId={member.id} kind={kind} subjectId={subjectId} />
      ),
    },
  ];
}

export function AttentionPage(): ReactNode {
  const formats = useDateFormats();
  const { values: paging, setPage } = useListQuery({});
  const itemsQuery = useAttentionItems(paging);

  return (
    <>
      <PageHeader overline={[{ label: 'Overview', path: '/' }]} title="Needs attention" subtitle={QUEUE_ORDER_TEXT} />
      <Panel title="Queue" subtitle={formatPageRange(paging, itemsQuery.data?.totalCount)}>
        <PagedTable
          query={itemsQuery}
          label="Queue"
          columns={createColumns(formats)}
          getRowKey={getAttentionKey}
          emptyState={<EmptyState icon={CircleCheck} tone="accent" {...EMPTY_QUEUE_TEXTS} />}
          paging={paging}
          onPageChange={setPage}
        />
      </Panel>
    </>
  );
}
