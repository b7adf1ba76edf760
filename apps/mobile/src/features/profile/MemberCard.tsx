import type { Profile } from '@fitness/api-contract';
import { RADII, SPACING, THEME_COLORS } from '@fitness/design-system';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroCard, Text } from '../../components';
import { useIsLargeText } from '../../theme';
import { getInitials } from './getInitials';

export function MemberCard({ profile }: { profile: Profile }): ReactNode {
  const { displayName, departmentName, station } = profile;
  const isLargeText = useIsLargeText();
  return (
    <HeroCard contentStyle={styles.content}>
      {!isLargeText && (
        <View aria-hidden style={styles.avatar}>
          <Text variant="heading" size={26} maxScale={1}>
            {getInitials(displayName)}
          </Text>
        </View>
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {displayName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {station ? `${departmentName} · ${station}` : departmentName}
        </Text>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.md, flexDirection: 'row', alignItems: 'center', gap: 14 },
  avatar: {
    width: 60,
    height: 60,
    borderRadius: RADII.full,
    backgroundColor: THEME_COLORS.dark.background,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1 },
});
