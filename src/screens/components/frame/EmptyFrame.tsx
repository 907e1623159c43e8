import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../../theme';
import { USUAL_OVERLAP } from './Hero';
import { TOP_BAR_HEIGHT } from './TopBar';

/** The band alone, for the moment before a screen is drawn. */
const EmptyFrame = () => {
  const { colours } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View
      testID="still-loading"
      style={{
        height: top + TOP_BAR_HEIGHT + USUAL_OVERLAP,
        backgroundColor: colours.bandStart,
      }}
    />
  );
};

export default EmptyFrame;
