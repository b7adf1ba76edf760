import { SPACING } from '@fitness/design-system';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import House from 'lucide-react-native/icons/house';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Pressable, Text } from '../components';
import { useTheme } from '../theme';

export const TABS = [
  { routeName: 'index', label: 'Home', icon: House },
  { routeName: 'progress', label: 'Progress', icon: ChartNoAxesColumn },
  { routeName: 'assessments', label: 'Assessments', icon: ClipboardCheck },
  { routeName: 'profile', label: 'Profile', icon: User },
];

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const activeRouteName = state.routes[state.index]?.name;
  const barStyle = {
    backgroundColor: colors.background,
    borderColor: colors.divider,
    paddingBottom: Math.max(insets.bottom, SPACING.xs),
  };
  return (
    <View role="navigation" style={[styles.bar, barStyle]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, label, icon }) => {
          const isActive = routeName === activeRouteName;
          const color = isActive ? 'accentText' : 'textTertiary';
          return (
            <Pressable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              {isActive && <View style={[styles.indicator, { backgroundColor: colors.accentText }]} />}
              <Icon icon={icon} size={24} color={color} />
              <Text variant="tab" color={color}>
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { height: 49, flexDirection: 'row', paddingHorizontal: SPACING.xs },
  tab: { flex: 1, alignItems: 'center', paddingTop: 10, gap: 3 },
  indicator: { position: 'absolute', top: -1, width: 40, height: 3 },
});
