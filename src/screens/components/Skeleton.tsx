import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, useTheme } from '../../theme';

interface Props {
  width?: DimensionValue;
  height?: number;
  round?: boolean;
}

const Skeleton = ({ width = '100%', height = 14, round }: Props) => {
  const { colours } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      style={[
        {
          width,
          height,
          borderRadius: round ? radius.pill : radius.control,
          backgroundColor: colours.divider,
        },
        pulse,
      ]}
    />
  );
};

export default Skeleton;
