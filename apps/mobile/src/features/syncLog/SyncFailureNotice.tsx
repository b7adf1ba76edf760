import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Notice } from '../../components';
import type { SyncError } from '../../sync/SyncError';
import { SYNC_ERROR_TEXTS } from './syncErrorTexts';

export function SyncFailureNotice({ error }: { error: SyncError }): ReactNode {
  const { cause, advice } = SYNC_ERROR_TEXTS[error];
  return <Notice isAlert icon={CloudOff} title={cause} description={`Your work is saved on this phone. ${advice}`} />;
}
