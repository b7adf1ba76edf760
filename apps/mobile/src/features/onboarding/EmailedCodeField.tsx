import { EMAILED_CODE_LENGTH } from '@fitness/api-contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { CodeInput, FieldError, Text } from '../../components';

const LABEL = `${EMAILED_CODE_LENGTH}-digit code`;

/** Edits the `code` value of the enclosing FormProvider. */
export function EmailedCodeField({ onComplete }: { onComplete: () => void }): ReactNode {
  const { field, fieldState } = useController<{ code: string }>({ name: 'code' });

  function changeCode(text: string): void {
    const code = text.replace(/\D/g, '').slice(0, EMAILED_CODE_LENGTH);
    field.onChange(code);
    if (code.length === EMAILED_CODE_LENGTH) onComplete();
  }

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="captionStrong" color="textSecondary">
        {LABEL}
      </Text>
      <CodeInput
        ref={field.ref}
        label={LABEL}
        length={EMAILED_CODE_LENGTH}
        value={field.value}
        isInvalid={fieldState.invalid}
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={changeCode}
      />
      {fieldState.error?.message !== undefined && <FieldError message={fieldState.error.message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 7 },
});
