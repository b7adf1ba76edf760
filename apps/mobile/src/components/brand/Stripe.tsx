import { BRAND_COLORS, STRIPE } from '@fitness/design-system';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface StripeProps {
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function Stripe({ height = 15, style }: StripeProps): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.stripe, { height }, style]}>
      <Svg
        width="100%"
        height={Math.round(height * STRIPE.silverFraction)}
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId}>
            {STRIPE.silverStops.map(({ offset, color }) => (
              <Stop key={offset} offset={offset} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  stripe: { backgroundColor: BRAND_COLORS.accent, justifyContent: 'center' },
});
