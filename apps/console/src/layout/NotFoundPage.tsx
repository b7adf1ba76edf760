import { Button, Paper } from '@mantine/core';
import { SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { EmptyState } from '../components/EmptyState';
import { PageHeader } from '../components/PageHeader';

export function NotFoundPage(): ReactNode {
  return (
    <>
      <PageHeader overline="Console" title="Page not found" />
      <Paper radius="lg" p="xl">
        <EmptyState
          icon={SearchX}
          title="Nothing is at this address"
          description="The link may be mistyped, or what it led to was deleted."
        >
          <Button component={Link} to="/">
            Go to the start page
          </Button>
        </EmptyState>
      </Paper>
    </>
  );
}
