import { RADII } from '@fitness/design-system';
import { Fragment, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme';
import { Text } from '../content/Text';
import { useInputBorder } from './useInputBorder';

interface CodeCellProps {
  character: string | undefined;
  isFocused: boolean;
  isInvalid: boolean;
}

function CodeCell({ character, isFocused, isInvalid }: CodeCellProps): ReactNode {
  const { colors } = useTheme();
  const border = useInputBorder({ isFocused, isInvalid });
  return (
    <View style={[styles.cell, border, { backgroundColor: colors.surface }]}>
      {isFocused ? (
        <View style={[styles.caret, { backgroundColor: colors.accentText }]} />
      ) : (
        <Text variant="statement" size={30} maxScale={1.4}>
          {character}
        </Text>
      )}
    </View>
  );
}

interface CodeInputProps extends Omit<TextInputProps, 'style' | 'maxLength' | 'onFocus' | 'onBlur'> {
  label: string;
  /** The number of cells. The caller truncates `value`, because pasted text can contain separators. */
  length: number;
  value: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** One invisible input over two groups of cells, so that paste, autofill and screen readers see a single field. */
export function CodeInput({ label, length, value, isInvalid = false, ...inputProps }: CodeInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length }, (_, index) => (
          <Fragment key={index}>
            {index === length / 2 && <View style={[styles.dash, { backgroundColor: colors.outline }]} />}
            <CodeCell character={value[index]} isFocused={isFocused && index === value.length} isInvalid={isInvalid} />
          </Fragment>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        caretHidden
        autoCorrect={false}
        spellCheck={false}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  cell: { flex: 1, height: 58, borderRadius: RADII.codeCell, alignItems: 'center', justifyContent: 'center' },
  caret: { width: 2, height: 26 },
  dash: { width: 6, height: 2 },
  // iOS delivers no touches to a view with an opacity below 0.01. With a font size of 1, a tap lands after the text.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
