import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import IconTile from './IconTile';
import Row from './Row';
import Text from './Text';

interface Props {
  icon: LucideIcon;
  colour?: string;
  title: string;
  subtitle: string;
}

/** Says, beside an icon, what a card is about. */
const TileHeading = ({ title, subtitle, ...tile }: Props) => (
  <Row>
    <IconTile {...tile} />
    <View style={styles.words}>
      <Text variant="strong">{title}</Text>
      <Text variant="caption" tone="muted">
        {subtitle}
      </Text>
    </View>
  </Row>
);

export default TileHeading;

const styles = StyleSheet.create({ words: { flex: 1 } });
