import { SCREEN_GUTTER, SPACING } from '@fitness/design-system';
import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DarkScope, useIsLargeText, useTheme } from '../../theme';
import { HeroSurface } from '../brand/HeroSurface';
import { ScreenScrollView } from './ScreenScrollView';
import { ThemedStatusBar } from './ThemedStatusBar';

/** True for a screen above the tab bar, which already covers the bottom inset. */
export const IsAboveTabBarContext = createContext(false);

interface ScreenProps extends PropsWithChildren {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Edge-to-edge content before `children`, on a hero surface that extends under the status bar. */
  hero?: ReactNode;
  /** Fixed below the content and above the keyboard. With large text it scrolls with the content. */
  footer?: ReactNode;
  /** Enables pull to refresh. The indicator shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** False for content that scrolls and pads itself, such as a virtualized list. */
  isScrollable?: boolean;
}

export function Screen({ header, hero, footer, onRefresh, isScrollable = true, children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFooterInContent = useIsLargeText() && isScrollable;
  const bottomPadding = use(IsAboveTabBarContext) ? SPACING.md : Math.max(insets.bottom, SPACING.md);
  const background = { backgroundColor: colors.background };
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  const footerView = footer && (
    <View style={[styles.footer, background, { paddingBottom: bottomPadding }]}>{footer}</View>
  );
  const bodyStyle = [styles.body, background, { paddingBottom: footer ? SPACING.xxs : bottomPadding }];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={SPACING.sm - bottomPadding}
      style={[styles.fill, background]}
    >
      {hero ? (
        <HeroSurface style={styles.heroSurface}>
          <ThemedStatusBar />
        </HeroSurface>
      ) : (
        <ThemedStatusBar />
      )}
      <View role="main" style={[styles.fill, safeArea]}>
        {header && <View style={styles.header}>{header}</View>}
        {isScrollable ? (
          <ScreenScrollView onRefresh={onRefresh}>
            <DarkScope>{hero}</DarkScope>
            <View style={bodyStyle}>{children}</View>
            {isFooterInContent && footerView}
          </ScreenScrollView>
        ) : (
          children
        )}
        {!isFooterInContent && footerView}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heroSurface: { position: 'absolute', top: 0, left: 0, right: 0, height: 480 },
  header: { paddingHorizontal: SCREEN_GUTTER, paddingTop: 10, paddingBottom: SPACING.xs },
  body: { flexGrow: 1, paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.sm, gap: SPACING.sm },
  footer: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.xs, gap: SPACING.xs },
});
