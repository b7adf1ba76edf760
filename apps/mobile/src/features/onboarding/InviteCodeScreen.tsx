import { INVITE_CODE_LENGTH } from '@fitness/api-contract';
import { MIN_TARGET_SIZE, SPACING } from '@fitness/design-system';
import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button, CodeInput, Pressable, Screen, Text } from '../../components';
import { FailureNotice, type FailureKind } from './FailureNotice';
import { useInviteCodeForm } from './useInviteCodeForm';
import { WelcomeHero } from './WelcomeHero';

const CODE_FAILURES: readonly FailureKind[] = ['inviteNotFound', 'inviteUsed', 'inviteExpired', 'inviteRevoked'];

// Android keyboards with suggestions duplicate characters when the app rewrites the text that is being composed.
const CODE_KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

function SignInLink(): ReactNode {
  return (
    <Pressable role="link" onPress={() => router.navigate('/sign-in')} style={styles.signInLink}>
      <Text color="textSecondary" align="center">
        Have an account? <Text variant="bodyStrong">Sign in</Text>
      </Text>
    </Pressable>
  );
}

export function InviteCodeScreen({ initialCode }: { initialCode: string }): ReactNode {
  const form = useInviteCodeForm(initialCode);
  const submitCode = (): void => void form.redeemCode();
  return (
    <Screen
      hero={<WelcomeHero />}
      footer={
        <>
          {form.failure === 'offlineRedemption' ? (
            <Button label="Try again" variant="secondary" icon={RefreshCw} onPress={submitCode} />
          ) : (
            <Button label="Redeem" isDisabled={!form.isComplete} isLoading={form.isSubmitting} onPress={submitCode} />
          )}
          <SignInLink />
        </>
      }
    >
      <View style={styles.introduction}>
        <Text role="heading" variant="heading">
          Enter your invite code
        </Text>
        <Text color="textSecondary">Your department gives you one after your movement screening.</Text>
      </View>
      <CodeInput
        label="Invite code"
        length={INVITE_CODE_LENGTH}
        value={form.code}
        isInvalid={form.failure !== null && CODE_FAILURES.includes(form.failure)}
        autoCapitalize="characters"
        autoComplete="off"
        keyboardType={CODE_KEYBOARD_TYPE}
        returnKeyType="go"
        onChangeText={form.changeCode}
        onSubmitEditing={submitCode}
      />
      {form.failure ? (
        <FailureNotice kind={form.failure} />
      ) : (
        <View style={styles.hint}>
          <Text variant="caption" color="textSecondary">
            {INVITE_CODE_LENGTH} characters: A–Z and 2–9
          </Text>
          <Button
            label="Paste"
            variant="text"
            icon={ClipboardPaste}
            onPress={() => void form.pasteCode()}
            style={styles.pasteButton}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginTop: SPACING.sm, gap: SPACING.xxs },
  hint: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  pasteButton: { paddingHorizontal: 0 },
  signInLink: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
