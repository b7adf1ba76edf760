import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ComponentProps, ReactNode } from 'react';
import type { SyncState } from '../../database/recordTypes';
import { Chip } from './Chip';

const CHIP_PROPS: Record<SyncState, ComponentProps<typeof Chip>> = {
  pending: { label: 'Pending', tone: 'warning', icon: CloudUpload },
  synced: { label: 'Synced', tone: 'neutral', icon: Check },
  failed: { label: 'Failed', tone: 'warningSolid', icon: CircleAlert },
};

export function SyncStateChip({ syncState, hasIcon = true }: { syncState: SyncState; hasIcon?: boolean }): ReactNode {
  const { icon, ...chipProps } = CHIP_PROPS[syncState];
  return <Chip {...chipProps} icon={hasIcon ? icon : undefined} />;
}
