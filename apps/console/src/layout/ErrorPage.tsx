import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { StandaloneLayout } from './StandaloneLayout';

export function ErrorPage(): ReactNode {
  return (
    <StandaloneLayout
      title="Something went wrong"
      description="Everything that you saved is safe. Reload the page to carry on."
    >
      <Button variant="primary" onClick={() => window.location.reload()}>
        Reload
      </Button>
      <Button component="a" href={import.meta.env.BASE_URL} variant="text">
        Go to the start page
      </Button>
    </StandaloneLayout>
  );
}
