import { StyleSheet, View } from 'react-native';
import Row from './Row';

interface Props {
  parts: { colour: string; weight: number }[];
}

/** A whole cut into coloured parts, as decoration for the figures under it. */
const ShareBar = ({ parts }: Props) => (
  <Row gap={3}>
    {parts
      .filter(({ weight }) => weight > 0)
      .map(({ colour, weight }) => (
        <View
          key={colour}
          style={[styles.part, { flexGrow: weight, backgroundColor: colour }]}
        />
      ))}
  </Row>
);

export default ShareBar;

const styles = StyleSheet.create({
  part: { height: 14, minWidth: 4, borderRadius: 4 },
});
