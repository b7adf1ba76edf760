import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../components';

/** Opens the password reset with the enclosing form's email address. */
export function ForgotPasswordButton(): ReactNode {
  const form = useFormContext<{ email: string }>();
  return (
    <Button
      label="Forgot your password?"
      variant="text"
      onPress={() => router.navigate({ pathname: '/forgot-password', params: { email: form.getValues('email') } })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
