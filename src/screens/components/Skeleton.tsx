import { View, type DimensionValue } from 'react-native';
import { radius, useTheme } from '../../theme';
import Pulse from './Pulse';

interface Props {
  width?: DimensionValue;
  height?: number;
  round?: boolean;
  /** For one of several inside a `Pulse`. */
  still?: boolean;
}

const Skeleton = ({ width = '100%', height = 14, round, still }: Props) => {
  const { colours } = useTheme();
  const Shape = still ? View : Pulse;
  return (
    <Shape
      style={{
        width,
        height,
        borderRadius: round ? radius.pill : radius.control,
        backgroundColor: colours.divider,
      }}
    />
  );
};

export default Skeleton;
