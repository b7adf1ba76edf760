import type { ReactNode } from 'react';
import { Notice } from './Notice';

export function SaveFailureNotice(): ReactNode {
  return <Notice isAlert title="That wasn’t saved" description="Free up space on this phone, then try again." />;
}
