import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '../../theme';

interface Props extends ViewProps {
  gap?: number;
  /** Between wrapped lines, where it differs. */
  lineGap?: number;
  wrap?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

const Row = ({
  gap = space.md,
  lineGap = gap,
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
        columnGap: gap,
        rowGap: lineGap,
      },
      style,
    ]}
    {...rest}
  />
);

export default Row;
