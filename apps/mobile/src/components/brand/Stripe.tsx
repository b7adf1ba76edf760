import { BRAND_COLORS, DURATIONS_MS, STRIPE } from '@fitness/design-system';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Shimmer } from '../feedback/Shimmer';

interface StripeProps {
  height?: number;
  /** A highlight crosses the stripe once when this becomes true. */
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Stripe({ height = 15, isHighlighted, style }: StripeProps): ReactNode {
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
      {isHighlighted && <Shimmer color={STRIPE.highlightColor} durationMs={DURATIONS_MS.completion} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stripe: { backgroundColor: BRAND_COLORS.accent, justifyContent: 'center', overflow: 'hidden' },
});
