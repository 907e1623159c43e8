import { View } from 'react-native';
import { radius } from '../../theme';

const Dot = ({ colour, size = 12 }: { colour: string; size?: number }) => (
  <View
    style={{
      width: size,
      height: size,
      borderRadius: radius.pill,
      backgroundColor: colour,
    }}
  />
);

export default Dot;
