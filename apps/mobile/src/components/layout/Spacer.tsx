import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Takes the free space along its parent's main axis. */
export function Spacer(): ReactNode {
  return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
  spacer: { flexGrow: 1 },
});
