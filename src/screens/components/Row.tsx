import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '../../theme';

interface Props extends ViewProps {
  gap?: number;
  wrap?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

const Row = ({
  gap = space.md,
  wrap,
  align = 'center',
  justify,
  style,
  ...rest
}: Props) => (
  <View
    style={[
      {
        flexDirection: 'row',
        flexWrap: wrap ? 'wrap' : 'nowrap',
        alignItems: align,
        justifyContent: justify,
        gap,
      },
      style,
    ]}
    {...rest}
  />
);

export default Row;
