import type { ColorToken } from '@fitness/design-system';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Tile } from './Tile';

interface IconTileProps {
  icon: LucideIcon;
  color?: ColorToken;
}

export function IconTile({ icon, color }: IconTileProps): ReactNode {
  return (
    <Tile>
      <Icon icon={icon} color={color} size={20} />
    </Tile>
  );
}
