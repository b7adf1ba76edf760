import { Modal } from '@mantine/core';
import { use, useEffect, useState, type ReactNode } from 'react';
import { PageHiddenContext } from './PageHiddenContext';

export interface DialogProps {
  title: string;
  width?: number;
  onClose: () => void;
  children: ReactNode;
}

/** A modal that is open while it is mounted, so that its state starts fresh each time. */
export function Dialog({ title, width = 520, onClose, children }: DialogProps): ReactNode {
  const isPageHidden = use(PageHiddenContext);
  const [opener] = useState(document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) opener.focus();
    },
    [opener],
  );

  return (
    <Modal.Root
      opened
      onClose={onClose}
      size={width}
      padding="xl"
      hidden={isPageHidden}
      trapFocus={!isPageHidden}
      lockScroll={!isPageHidden}
      closeOnEscape={!isPageHidden}
      returnFocus={false}
      centered
      data-screen-only
    >
      <Modal.Overlay bg="var(--color-scrim)" />
      <Modal.Content radius="xl">
        <Modal.Header role="presentation" pb="sm">
          <Modal.Title>{title}</Modal.Title>
          <Modal.CloseButton aria-label="Close" size={44} iconSize={24} radius="md" />
        </Modal.Header>
        <Modal.Body>{children}</Modal.Body>
      </Modal.Content>
    </Modal.Root>
  );
}
