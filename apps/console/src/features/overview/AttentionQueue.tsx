import { Group, Text, Title } from '@mantine/core';
import { CircleCheck } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { Pager } from '../../components/Pager';
import { QueryResult } from '../../components/QueryResult';
import { AttentionCard } from './AttentionCard';
import { AttentionCount } from './AttentionCount';
import { ATTENTION_PAGE_SIZE, useAttentionItems } from './useAttentionItems';

export function AttentionQueue(): ReactNode {
  const [page, setPage] = useState(1);
  const itemsQuery = useAttentionItems(page);

  return (
    <section aria-label="Needs attention">
      <Group gap="0 10px" mih={44} mt={-10} mb={4}>
        <Title order={2} size="h3">
          Needs attention
        </Title>
        <AttentionCount />
        <Text size="sm" c="dimmed" flex="1 1 auto" ta="right" mr="sm">
          Pain reports first, then oldest
        </Text>
        {itemsQuery.data && (
          <Pager
            page={page}
            pageSize={ATTENTION_PAGE_SIZE}
            totalCount={itemsQuery.data.totalCount}
            onChange={setPage}
          />
        )}
      </Group>
      <QueryResult query={itemsQuery} subject="the queue">
        {({ items, totalCount }) =>
          totalCount === 0 ? (
            <Notice tone="neutral" icon={CircleCheck} title="Nothing needs your attention">
              Pain stops, missed days, rejected reps, assessments and expiring codes appear here.
            </Notice>
          ) : (
            <Group align="stretch">
              {items.map((item) => (
                <AttentionCard key={`${item.member.id}/${item.kind}/${item.subjectId}`} item={item} />
              ))}
            </Group>
          )
        }
      </QueryResult>
    </section>
  );
}
