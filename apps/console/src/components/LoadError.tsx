import { Button } from '@mantine/core';
import { CloudOff, RefreshCw } from 'lucide-react';
import type { ReactNode } from 'react';
import type { QueryState } from '../api/queryState';
import { EmptyState } from './EmptyState';

export function LoadError({ query, subject }: { query: QueryState<unknown>; subject: string }): ReactNode {
  return (
    <div role="alert">
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={`Couldn't load ${subject}`}
        description={query.error?.message ?? ''}
      >
        <Button leftSection={<RefreshCw size={18} />} onClick={() => void query.refetch()}>
          Try again
        </Button>
      </EmptyState>
    </div>
  );
}
