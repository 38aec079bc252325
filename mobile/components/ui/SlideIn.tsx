import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

/** The offsets give the starting position in points, to the right of and below the final one. */
type SlideInProps = ViewProps & { offsetX?: number; offsetY?: number };

/** Slides into position when mounted, unless the system asks for reduced motion. */
export function SlideIn({
  offsetX = 0,
  offsetY = 0,
  style,
  ...viewProps
}: SlideInProps): ReactElement {
  const remaining = useSharedValue(useReducedMotion() ? 0 : 1);
  useEffect(() => remaining.set(withTiming(0, TIMING)), [remaining]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: remaining.get() * offsetX },
      { translateY: remaining.get() * offsetY },
    ],
  }));
  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
