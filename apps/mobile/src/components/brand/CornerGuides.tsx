import type { ColorToken } from '@fitness/design-system';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme';

const CORNERS: readonly ViewStyle[] = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

interface CornerGuidesProps {
  color?: ColorToken;
  /** The distance from the parent's edges. */
  inset?: number;
}

/** The four corners of a viewfinder. */
export function CornerGuides({ color = 'accent', inset = 0 }: CornerGuidesProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame, { margin: inset }]}>
      {CORNERS.map((corner, index) => (
        <View key={index} style={[styles.corner, corner, { borderColor: colors[color] }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  corner: {
    position: 'absolute',
    width: 28,
    height: 28,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: 4,
  },
});
