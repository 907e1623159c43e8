import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import IconTile from '../components/IconTile';
import Row from '../components/Row';
import Text from '../components/Text';

interface Props {
  icon: LucideIcon;
  title: string;
  subtitle: string;
}

const SubjectHeading = ({ icon, title, subtitle }: Props) => (
  <Row>
    <IconTile icon={icon} />
    <View style={styles.words}>
      <Text variant="strong">{title}</Text>
      <Text variant="caption" tone="muted">
        {subtitle}
      </Text>
    </View>
  </Row>
);

export default SubjectHeading;

const styles = StyleSheet.create({ words: { flex: 1 } });
