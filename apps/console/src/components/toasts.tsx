import { notifications } from '@mantine/notifications';
import { Check, TriangleAlert } from 'lucide-react';
import { TONE_STYLES } from './tone';

const ERROR_DURATION_MS = 20_000;
const COMMON_OPTIONS = { withBorder: true, closeButtonProps: { 'aria-label': 'Dismiss' } };
const MESSAGE_STYLE = { color: 'var(--color-text)', fontSize: '1rem', fontWeight: 500 };

export function showSuccessToast(message: string): void {
  const styles = { icon: TONE_STYLES.accent, description: MESSAGE_STYLE };
  notifications.show({ ...COMMON_OPTIONS, role: 'status', message, icon: <Check size={18} />, styles });
}

/** A `message` that is already on screen is not repeated. */
export function showErrorToast({ message }: { message: string }): void {
  const styles = { icon: TONE_STYLES.warning, description: MESSAGE_STYLE };
  notifications.show({
    ...COMMON_OPTIONS,
    id: message,
    message,
    icon: <TriangleAlert size={16} />,
    styles,
    autoClose: ERROR_DURATION_MS,
  });
}
