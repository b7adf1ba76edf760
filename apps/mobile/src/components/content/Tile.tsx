import { RADII } from '@fitness/design-system';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';

/** The raised square at the start of a row. */
export function Tile({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.tile, { backgroundColor: colors.surfaceRaised }]}>{children}</View>;
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: RADII.tile, alignItems: 'center', justifyContent: 'center' },
});
