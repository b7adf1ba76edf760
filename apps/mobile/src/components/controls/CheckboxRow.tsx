import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { Icon } from '../content/Icon';
import { Row } from '../content/Row';
import { SelectionPressable } from './SelectionPressable';

function Checkbox({ isChecked }: { isChecked: boolean }): ReactNode {
  const { colors } = useTheme();
  if (!isChecked) return <View style={[styles.box, styles.unchecked, { borderColor: colors.outline }]} />;
  return (
    <View style={[styles.box, { backgroundColor: colors.accent, borderColor: colors.accentText }]}>
      <Icon icon={Check} size={18} strokeWidth={3} color="onAccent" />
    </View>
  );
}

interface CheckboxRowProps {
  title: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ title, isChecked, onChange }: CheckboxRowProps): ReactNode {
  return (
    <SelectionPressable
      role="checkbox"
      aria-label={title}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
    >
      <Row title={title} leading={<Checkbox isChecked={isChecked} />} />
    </SelectionPressable>
  );
}

const styles = StyleSheet.create({
  box: { width: 28, height: 28, borderRadius: 8, borderWidth: 1, alignItems: 'center', justifyContent: 'center' },
  unchecked: { borderWidth: 2 },
});
