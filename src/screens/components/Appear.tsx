import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

interface Props extends ViewProps {
  fromScale?: number;
  fromBelow?: number;
}

/** Grows or slides into place once. Reanimated skips it under "reduce motion". */
const Appear = ({ fromScale = 1, fromBelow = 0, style, ...rest }: Props) => {
  const remaining = useSharedValue(1);
  useEffect(() => {
    remaining.set(
      withTiming(0, { duration: 220, easing: Easing.out(Easing.cubic) }),
    );
  }, [remaining]);

  const motion = useAnimatedStyle(() => ({
    transform: [
      { translateY: fromBelow * remaining.get() },
      { scale: 1 - (1 - fromScale) * remaining.get() },
    ],
  }));
  return <Animated.View style={[style, motion]} {...rest} />;
};

export default Appear;
