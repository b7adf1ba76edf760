import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ComponentProps, ReactNode } from 'react';
import { Chip } from '../../components';
import type { SyncState } from '../../database/recordTypes';

const CHIP_PROPS: Record<SyncState, ComponentProps<typeof Chip>> = {
  pending: { label: 'Pending', tone: 'warning', icon: CloudUpload },
  synced: { label: 'Synced', tone: 'neutral', icon: Check },
  failed: { label: 'Failed', tone: 'warningSolid', icon: CircleAlert },
};

export function SyncStateChip({ syncState }: { syncState: SyncState }): ReactNode {
  return <Chip {...CHIP_PROPS[syncState]} />;
}
