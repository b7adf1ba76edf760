import { RADII, SPACING } from '@fitness/design-system';
import { listSets } from '@fitness/programs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { useTheme } from '../../../theme';
import { useSession } from '../store/SessionStoreContext';

export function SessionProgress(): ReactNode {
  const { colors } = useTheme();
  const isAssessment = useSession((state) => state.currentSet.movement.kind === 'assessment');
  const itemCount = useSession((state) => new Set(listSets(state).map((set) => set.item)).size);
  return (
    <>
      <Text variant="overline" maxScale={1.5} color="textTertiary">
        {isAssessment ? 'Movement re-check' : `Exercise 1 of ${itemCount}`}
      </Text>
      {itemCount > 1 && (
        <View style={styles.segments}>
          {Array.from({ length: itemCount }, (_, index) => (
            <View
              key={index}
              style={[styles.segment, { backgroundColor: index === 0 ? colors.accent : colors.divider }]}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  segments: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'center', gap: SPACING.xxs },
  segment: { flex: 1, maxWidth: 35, height: 4, borderRadius: RADII.full },
});
