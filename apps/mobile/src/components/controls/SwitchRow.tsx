import { DURATIONS_MS, RADII } from '@fitness/design-system';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../theme';
import { Row } from '../content/Row';
import { SelectionPressable } from './SelectionPressable';

const THUMB_TRAVEL = 20;

function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATIONS_MS.fade }) }],
  }));
  const trackColors = isOn
    ? { backgroundColor: colors.accent, borderColor: colors.accentText }
    : { backgroundColor: colors.surfaceRaised, borderColor: colors.outline };
  return (
    <View style={[styles.track, trackColors]}>
      <Animated.View style={[styles.thumb, { backgroundColor: isOn ? colors.onAccent : colors.outline }, thumbStyle]} />
    </View>
  );
}

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ title, subtitle, icon, isOn, onChange }: SwitchRowProps): ReactNode {
  return (
    <SelectionPressable
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <Row title={title} subtitle={subtitle} icon={icon} trailing={<SwitchTrack isOn={isOn} />} />
    </SelectionPressable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, padding: 2, borderWidth: 1, borderRadius: RADII.full },
  thumb: { width: 26, height: 26, borderRadius: RADII.full },
});
