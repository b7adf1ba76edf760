import { CONTROL_HEIGHT, RADII, SPACING } from '@fitness/design-system';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTextStyle, useTheme } from '../../theme';
import { Text } from '../content/Text';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { useInputBorder } from './useInputBorder';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'secureTextEntry' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  /** Shown below the input while there is no `error`. */
  hint?: ReactNode;
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, hint, isPassword = false, ...inputProps }: TextFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const { fontFamily, fontSize } = useTextStyle('body', { size: 17 });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const border = useInputBorder({ isFocused, isInvalid: error !== undefined });
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="captionStrong" color="textSecondary">
        {label}
      </Text>
      <View style={[styles.box, border, { backgroundColor: colors.surface }]}>
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          secureTextEntry={isPassword && !isRevealed}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          cursorColor={colors.accentText}
          placeholderTextColor={colors.textTertiary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { fontFamily, fontSize, color: colors.text }]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error === undefined ? hint : <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 7 },
  box: { minHeight: CONTROL_HEIGHT, borderRadius: RADII.input, flexDirection: 'row', alignItems: 'center' },
  // The box's border is the focus indicator, so the input has no outline.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
