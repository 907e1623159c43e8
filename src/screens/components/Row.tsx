import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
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
  align,
  justify,
  style,
  ...rest
}: Props) => (
  <View
    style={[
      styles.row,
      wrap && styles.wrap,
      align && { alignItems: align },
      justify && { justifyContent: justify },
      { columnGap: gap, rowGap: lineGap },
      style,
    ]}
    {...rest}
  />
);

export default Row;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
