import { Button, Group, Stack } from '@mantine/core';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Dialog, type DialogProps } from './Dialog';
import { ErrorNotice, Notice } from './Notice';

interface FormDialogProps extends DialogProps {
  submitLabel: string;
  submitVariant?: 'primary' | 'danger';
  mutation: { isPending: boolean; error: { message: string } | null };
  /** Whether closing asks before it discards the input. */
  isDirty?: boolean;
  onSubmit: NonNullable<ComponentProps<'form'>['onSubmit']>;
}

export function FormDialog(props: FormDialogProps): ReactNode {
  const {
    title,
    width,
    submitLabel,
    submitVariant = 'primary',
    mutation,
    isDirty,
    onSubmit,
    onClose,
    children,
  } = props;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = (): void => (isDirty ? setIsConfirmingDiscard(true) : onClose());

  return (
    <Dialog title={title} width={width} onClose={requestClose}>
      <form
        noValidate
        onSubmit={(event) => {
          event.preventDefault();
          onSubmit(event);
        }}
      >
        <Stack>
          {children}
          <ErrorNotice error={mutation.error} />
          {isConfirmingDiscard ? (
            <Notice
              title="Discard what you entered?"
              action={
                <Group gap="sm">
                  <Button autoFocus onClick={() => setIsConfirmingDiscard(false)}>
                    Keep editing
                  </Button>
                  <Button variant="danger" onClick={onClose}>
                    Discard
                  </Button>
                </Group>
              }
            />
          ) : (
            <Group justify="end" gap="sm" mt="xs">
              <Button onClick={requestClose}>Cancel</Button>
              <Button type="submit" variant={submitVariant} loading={mutation.isPending}>
                {submitLabel}
              </Button>
            </Group>
          )}
        </Stack>
      </form>
    </Dialog>
  );
}
