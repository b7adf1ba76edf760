import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, RefreshControl, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../theme';

/** The space that stays visible above a focused input, for its label. */
const FOCUSED_INPUT_OFFSET = 48;

interface ScreenScrollViewProps extends PropsWithChildren {
  onRefresh?: () => Promise<unknown>;
}

export function ScreenScrollView({ onRefresh, children }: ScreenScrollViewProps): ReactNode {
  const { colors, isDark } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      // The measurement fails, without a callback, for an input on another screen.
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - FOCUSED_INPUT_OFFSET) });
      });
    });
    return () => subscription.remove();
  }, []);

  function refreshContent(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={onRefresh !== undefined}
      indicatorStyle={isDark ? 'white' : 'black'}
      contentContainerStyle={styles.content}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshContent}
            tintColor={colors.accentText}
            colors={[colors.accentText]}
            progressBackgroundColor={colors.surfaceRaised}
          />
        )
      }
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
