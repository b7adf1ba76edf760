import { Button, Center } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { EmptyState } from '../components/EmptyState';

export function ErrorPage(): ReactNode {
  return (
    <Center component="main" mih="100dvh" p="xl">
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title="Something went wrong"
        description="Everything that you saved is safe. Reload the page to carry on."
      >
        <Button variant="primary" onClick={() => window.location.reload()}>
          Reload
        </Button>
        <Button component="a" href={import.meta.env.BASE_URL}>
          Go to the start page
        </Button>
      </EmptyState>
    </Center>
  );
}
