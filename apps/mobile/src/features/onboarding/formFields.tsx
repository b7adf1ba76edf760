import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '@fitness/api-contract';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TextField, type TextFieldProps } from '../../components';

// Each field reads and writes its value through the enclosing FormProvider.

interface CredentialValues {
  email: string;
  password: string;
}

type FieldProps = Pick<TextFieldProps, 'autoFocus' | 'returnKeyType' | 'onSubmitEditing'>;

function FormField({ name, ...props }: TextFieldProps & { name: keyof CredentialValues }): ReactNode {
  const { field, fieldState } = useController<CredentialValues>({ name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      returnKeyType="go"
      {...props}
    />
  );
}

export function EmailField(props: FieldProps): ReactNode {
  // iOS pairs a saved password with the field whose content type is `username`.
  return (
    <FormField
      name="email"
      label="Email"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  );
}

export function CurrentPasswordField(props: FieldProps): ReactNode {
  return <FormField name="password" label="Password" isPassword autoComplete="current-password" {...props} />;
}

export function NewPasswordField(props: FieldProps & { label: string }): ReactNode {
  const isValid = newPasswordSchema.allows(useWatch<CredentialValues>({ name: 'password' }));
  const hint = (
    <View style={styles.hint}>
      <Icon
        icon={isValid ? Check : CircleDashed}
        size={16}
        color={isValid ? 'accentText' : 'textTertiary'}
        strokeWidth={2.5}
        isScalable
      />
      <Text variant="caption" color="textSecondary">
        At least {MIN_PASSWORD_LENGTH} characters
      </Text>
    </View>
  );
  return (
    <FormField
      name="password"
      isPassword
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      hint={hint}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
