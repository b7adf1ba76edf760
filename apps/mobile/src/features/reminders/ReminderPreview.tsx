import { RADII, SPACING } from '@fitness/design-system';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroCard, Logo, Row, Text } from '../../components';
import { useTheme } from '../../theme';
import { REMINDER_TEXT } from './reminderScheduler';

function NotificationSample(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.notification, { backgroundColor: colors.background }]}>
      <Row leading={<Logo height={36} />} title={REMINDER_TEXT.title} subtitle={REMINDER_TEXT.body} />
    </View>
  );
}

export function ReminderPreview(): ReactNode {
  return (
    <HeroCard
      contentStyle={styles.content}
      stripeHeight={12}
      footer={
        <Text variant="caption" color="textSecondary" align="center">
          No exercise or health detail is ever shown.
        </Text>
      }
    >
      <Text variant="overline" color="accentText">
        On your lock screen
      </Text>
      <NotificationSample />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingBottom: SPACING.lg },
  notification: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xxs, borderRadius: RADII.button },
});
