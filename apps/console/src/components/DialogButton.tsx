import { Button, type ButtonProps } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';

interface DialogButtonProps extends ButtonProps {
  renderDialog: (onClose: () => void) => ReactNode;
}

export function DialogButton({ renderDialog, ...buttonProps }: DialogButtonProps): ReactNode {
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <Button aria-haspopup="dialog" onClick={open} {...buttonProps} />
      {isOpen && renderDialog(close)}
    </>
  );
}
