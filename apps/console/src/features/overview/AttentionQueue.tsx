import { Button, Group, Text, Title } from '@mantine/core';
import { ChevronRight, CircleCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Notice } from '../../components/Notice';
import { QueryResult } from '../../components/QueryResult';
import { AttentionCard } from './AttentionCard';
import { AttentionCount } from './AttentionCount';
import { getAttentionKey } from './getAttentionKey';
import { EMPTY_QUEUE_TEXTS, QUEUE_ORDER_TEXT } from './queueTexts';
import { useAttentionItems } from './useAttentionItems';

export function AttentionQueue(): ReactNode {
  const itemsQuery = useAttentionItems();
  const totalCount = itemsQuery.data?.totalCount ?? 0;

  return (
    <section aria-label="Needs attention">
      <Group gap="0 10px" mih={44} mt={-10} mb={4}>
        <Title order={2} size="h3">
          Needs attention
        </Title>
        <AttentionCount />
        <Text size="sm" c="dimmed" flex="1 1 auto" ta="right" mr="sm">
          {QUEUE_ORDER_TEXT}
        </Text>
        {totalCount > 0 && (
          <Button
            component={Link}
            to="/attention"
            variant="textAccent"
            h={44}
            rightSection={<ChevronRight size={18} />}
          >
            See all
          </Button>
        )}
      </Group>
      <QueryResult query={itemsQuery} subject="the queue">
        {({ items }) =>
          totalCount === 0 ? (
            <Notice tone="neutral" icon={CircleCheck} title={EMPTY_QUEUE_TEXTS.title}>
              {EMPTY_QUEUE_TEXTS.description}
            </Notice>
          ) : (
            <Group align="stretch">
              {items.map((item) => (
                <AttentionCard key={getAttentionKey(item)} item={item} />
              ))}
            </Group>
          )
        }
      </QueryResult>
    </section>
  );
}
