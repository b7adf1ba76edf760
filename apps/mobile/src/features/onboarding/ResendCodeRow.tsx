import { MIN_TARGET_SIZE, SPACING } from '@fitness/design-system';
import { formatDuration } from '@fitness/programs';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ResetRequestResult } from '../../account/Account';
import { Button, Text } from '../../components';
import { useAccount } from '../../data/hooks';
import { useServices } from '../../services/ServicesContext';
import { FailureNotice } from './FailureNotice';

const RESEND_DELAY_MS = 60_000;
const MS_PER_SECOND = 1000;

/** Uses wall-clock time, because timers stop while the member is in the mail app. */
function useResendCountdown(): { remainingSeconds: number; restartCountdown: () => void } {
  const { clock } = useServices();
  const [startEpochMs, setStartEpochMs] = useState(() => clock.getEpochMs());
  const [epochMs, setEpochMs] = useState(startEpochMs);

  useEffect(() => clock.setInterval(() => setEpochMs(clock.getEpochMs()), MS_PER_SECOND), [clock]);

  const elapsedMs = Math.max(0, epochMs - startEpochMs);
  return {
    remainingSeconds: Math.ceil((RESEND_DELAY_MS - elapsedMs) / MS_PER_SECOND),
    restartCountdown: () => setStartEpochMs(clock.getEpochMs()),
  };
}

export function ResendCodeRow({ email }: { email: string }): ReactNode {
  const account = useAccount();
  const { remainingSeconds, restartCountdown } = useResendCountdown();
  const [result, setResult] = useState<ResetRequestResult | null>(null);
  const [isSending, setIsSending] = useState(false);

  async function resendCode(): Promise<void> {
    setIsSending(true);
    const requestResult = await account.requestPasswordReset(email);
    setIsSending(false);
    setResult(requestResult);
    if (requestResult.kind === 'requested') restartCountdown();
  }

  return (
    <>
      <View style={styles.row}>
        <Text variant="caption" color="textSecondary">
          {result?.kind === 'requested' ? 'A new code is on its way.' : 'Nothing yet?'}
        </Text>
        {remainingSeconds > 0 ? (
          <Text variant="caption" color="textSecondary" style={styles.countdown}>
            Send again in {formatDuration(remainingSeconds)}
          </Text>
        ) : (
          <Button
            label="Send again"
            variant="text"
            isLoading={isSending}
            onPress={() => void resendCode()}
            style={styles.button}
          />
        )}
      </View>
      {result && result.kind !== 'requested' && <FailureNotice kind={result.kind} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -SPACING.xxs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  countdown: { fontVariant: ['tabular-nums'] },
  button: { paddingHorizontal: 0 },
});
