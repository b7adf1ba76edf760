import { SPACING } from '@fitness/design-system';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroCard, Icon, Logo, Text } from '../../components';
import { useIsLargeText } from '../../theme';

export function DepartmentCard({ departmentName }: { departmentName: string }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <HeroCard contentStyle={styles.content} style={styles.card}>
      {!isLargeText && <Logo />}
      <View accessible style={styles.texts}>
        <View style={styles.status}>
          <Icon icon={Check} size={15} strokeWidth={3} color="accentText" isScalable />
          <Text variant="overline" color="accentText">
            Code accepted
          </Text>
        </View>
        <Text variant="heading" size={24}>
          {departmentName}
        </Text>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm },
  content: {
    minHeight: 100,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  texts: { flex: 1, gap: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
