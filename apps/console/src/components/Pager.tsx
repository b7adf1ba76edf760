import { ActionIcon, Group, Text } from '@mantine/core';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useEffect, type ReactNode } from 'react';

interface PagerProps {
  page: number;
  pageSize: number;
  totalCount: number;
  onChange: (page: number) => void;
}

export function Pager({ page, pageSize, totalCount, onChange }: PagerProps): ReactNode {
  const pageCount = Math.max(1, Math.ceil(totalCount / pageSize));

  // Removing the last row of the last page leaves `page` out of range.
  useEffect(() => {
    if (page > pageCount) onChange(pageCount);
  }, [page, pageCount, onChange]);

  if (pageCount === 1) return null;
  return (
    <Group gap={0} justify="end" ml="auto" wrap="nowrap">
      <Text size="sm" c="dimmed" mr={4} aria-live="polite">
        Page {page} of {pageCount}
      </Text>
      <ActionIcon aria-label="Previous page" disabled={page <= 1} onClick={() => onChange(page - 1)}>
        <ChevronLeft size={20} />
      </ActionIcon>
      <ActionIcon aria-label="Next page" disabled={page >= pageCount} onClick={() => onChange(page + 1)}>
        <ChevronRight size={20} />
      </ActionIcon>
    </Group>
  );
}
