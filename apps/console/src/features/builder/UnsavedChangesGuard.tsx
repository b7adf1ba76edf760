import { Button, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { NavigationType, useBeforeUnload, useBlocker, type NavigateOptions } from 'react-router';
import { Dialog } from '../../components/Dialog';

const SAVED_STATE = 'changesSaved';

/** Pass to `navigate` after a save, to leave without the question. */
export const AFTER_SAVE: NavigateOptions = { state: SAVED_STATE };

/** While it is mounted, leaving the page asks first. */
export function UnsavedChangesGuard(): ReactNode {
  const blocker = useBlocker(({ currentLocation, nextLocation, historyAction }) => {
    const isAfterSave = historyAction !== NavigationType.Pop && nextLocation.state === SAVED_STATE;
    return nextLocation.pathname !== currentLocation.pathname && !isAfterSave;
  });
  useBeforeUnload((event) => event.preventDefault());

  if (blocker.state !== 'blocked') return null;
  return (
    <Dialog title="Leave without saving?" onClose={() => blocker.reset()}>
      <Text>Your changes to these exercises will be lost.</Text>
      <Group justify="end" gap="sm" mt="xl">
        <Button onClick={() => blocker.reset()} data-autofocus>
          Keep editing
        </Button>
        <Button variant="danger" onClick={() => blocker.proceed()}>
          Leave
        </Button>
      </Group>
    </Dialog>
  );
}
