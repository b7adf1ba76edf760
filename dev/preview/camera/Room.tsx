import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';

// Units are the figure's centimeters. The floor under the figure is at y = 0.
const EXTENT = 600;
const BRICK = { width: 40, height: 20 };
const LOCKER = { width: 26, height: 145, lefts: [52, 79, 106] };
const COLORS = {
  wall: '#8E8E86',
  mortar: '#87877F',
  baseboard: '#5B5D5C',
  floor: '#6F6C67',
  locker: '#6B7177',
  vent: '#565C62',
  handle: '#9AA0A4',
};

function buildMortarPath(): string {
  const rows = Array.from({ length: EXTENT / BRICK.height }, (_, rowIndex) => {
    const y = -rowIndex * BRICK.height;
    const firstX = -EXTENT + (rowIndex % 2) * (BRICK.width / 2);
    const joints = `v${-BRICK.height}m${BRICK.width} ${BRICK.height}`.repeat((2 * EXTENT) / BRICK.width);
    return `M${-EXTENT} ${y}H${EXTENT}M${firstX} ${y}${joints}`;
  });
  return rows.join('');
}

const MORTAR_PATH = buildMortarPath();
const LOCKER_PATH = LOCKER.lefts.map((x) => `M${x} 0v${-LOCKER.height}h${LOCKER.width}V0Z`).join('');
const VENT_PATH = LOCKER.lefts.map((x) => `M${x + 6} -134h14m-14 4h14m-14 4h14`).join('');
const HANDLE_PATH = LOCKER.lefts.map((x) => `M${x + 21} -74v11`).join('');

/** A station's locker room, seen from `elevationDegrees` above the horizontal. */
export function Room({ elevationDegrees }: { elevationDegrees: number }): ReactNode {
  const transform = `translate(0 ${-22 - 110 * Math.sin((elevationDegrees * Math.PI) / 180)})`;
  const band = { x: -EXTENT, width: 2 * EXTENT };
  return (
    <G transform={transform}>
      <Rect {...band} y={-EXTENT} height={EXTENT} fill={COLORS.wall} />
      <Path d={MORTAR_PATH} stroke={COLORS.mortar} strokeWidth={0.6} />
      <Rect {...band} y={-5} height={5} fill={COLORS.baseboard} />
      <Rect {...band} y={0} height={EXTENT} fill={COLORS.floor} />
      <Path d={LOCKER_PATH} fill={COLORS.locker} />
      <Path d={VENT_PATH} stroke={COLORS.vent} strokeWidth={1.2} />
      <Path d={HANDLE_PATH} stroke={COLORS.handle} strokeWidth={1.6} />
    </G>
  );
}
