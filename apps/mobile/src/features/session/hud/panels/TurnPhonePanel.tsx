import { RADII, SPACING, THEME_COLORS } from '@fitness/design-system';
import { TURN_PHONE_TEXTS } from '@fitness/programs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, HeroSurface, Text } from '../../../../components';
import { TurnPhoneDiagram } from '../../setup/TurnPhoneDiagram';
import { useSession, useSessionStore } from '../../store/SessionStoreContext';
import { useIsPanelCompact } from './useIsPanelCompact';

export function TurnPhonePanel(): ReactNode {
  const { dispatch } = useSessionStore();
  const isCompact = useIsPanelCompact();
  const movement = useSession((state) => state.currentSet.movement);
  const orientation = useSession((state) => (state.isLandscape ? 'portrait' : 'landscape'));
  return (
    <HeroSurface style={styles.panel}>
      <View style={styles.diagram}>
        <TurnPhoneDiagram movement={movement} orientation={orientation} />
      </View>
      <Text variant="title" size={isCompact ? 28 : 48} maxScale={1.25} align="center">
        {TURN_PHONE_TEXTS[orientation]}
      </Text>
      <Text variant={isCompact ? 'caption' : 'body'} maxScale={1.5} color="textSecondary" align="center">
        {movement.placement.detail}
        {orientation === 'landscape' && '\nRotation lock must be off.'}
      </Text>
      <Button
        label={orientation === 'landscape' ? 'Keep it upright' : 'Continue'}
        variant="secondary"
        isCompact={isCompact}
        onPress={() => dispatch({ type: 'continue' })}
        style={styles.button}
      />
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, padding: SPACING.sm, borderRadius: RADII.card, gap: SPACING.xs },
  diagram: { flex: 1, marginVertical: SPACING.xxs },
  button: { marginTop: SPACING.xxs, backgroundColor: THEME_COLORS.dark.divider },
});
