import { DURATIONS_MS, MIN_TARGET_SIZE, RADII, SCREEN_GUTTER, SPACING } from '@fitness/design-system';
import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText, useTheme } from '../../theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';

function SheetPanel({ onClose, children }: PropsWithChildren<{ onClose: () => void }>): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const offset = useSharedValue(useReducedMotion() ? 0 : height / 2);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const safeArea = {
    paddingBottom: Math.max(insets.bottom, SPACING.md),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  useEffect(() => {
    offset.set(withTiming(0, { duration: DURATIONS_MS.slide, easing: Easing.out(Easing.cubic) }));
  }, [offset]);

  return (
    <View onAccessibilityEscape={onClose} style={[styles.scrim, { backgroundColor: colors.scrim }]}>
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={onClose}
        style={[styles.dismissArea, { minHeight: insets.top + SPACING.md }]}
      />
      <Animated.View style={[styles.panel, safeArea, { backgroundColor: colors.surface }, slideStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}

interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  overline?: string;
  icon?: LucideIcon;
  /** Draws `icon` in the danger colors. With large text, `footer` follows the content, so that it hides no warning. */
  isDestructive?: boolean;
  description?: string;
  footer?: ReactNode;
}

export function Sheet({
  isVisible,
  onClose,
  title,
  overline,
  icon,
  isDestructive,
  description,
  footer,
  children,
}: SheetProps): ReactNode {
  const { colors } = useTheme();
  const isFooterInContent = useIsLargeText() && isDestructive;

  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      onRequestClose={onClose}
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <SheetPanel onClose={onClose}>
        <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {icon && (
            <View
              style={[styles.iconDisc, { backgroundColor: isDestructive ? colors.dangerTint : colors.surfaceRaised }]}
            >
              <Icon icon={icon} color={isDestructive ? 'danger' : 'text'} />
            </View>
          )}
          {overline !== undefined && (
            <Text variant="overline" color="accentText">
              {overline}
            </Text>
          )}
          <Text role="heading" variant="title">
            {title}
          </Text>
          {description !== undefined && <Text color="textSecondary">{description}</Text>}
          {children}
          {isFooterInContent && footer}
        </ScrollView>
        {footer && !isFooterInContent && <View style={styles.footer}>{footer}</View>}
      </SheetPanel>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  dismissArea: { flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0 },
  panel: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet, overflow: 'hidden' },
  content: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.xl, paddingBottom: SPACING.xxs, gap: SPACING.sm },
  iconDisc: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  footer: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.xs, gap: SPACING.sm },
});
