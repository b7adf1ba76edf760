import type { ReactNode } from 'react';
import { Notice } from '../../components';

export function SaveFailureNotice(): ReactNode {
  return (
    <Notice isAlert title="That change wasn’t saved" description="Free up some space on your phone, then try again." />
  );
}
