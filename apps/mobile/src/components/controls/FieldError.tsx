import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { useAnnouncement } from '../feedback/useAnnouncement';

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View role="alert" accessible style={styles.error}>
      <Icon icon={CircleAlert} size={16} color="warning" isScalable />
      <Text variant="captionStrong" color="warning" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flex: 1 },
});
