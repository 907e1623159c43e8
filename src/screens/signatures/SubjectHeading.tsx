import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Avatar from '../components/Avatar';
import IconTile from '../components/IconTile';
import Row from '../components/Row';
import Text from '../components/Text';

interface Props {
  /** With none, the title is a person's name and their initials show. */
  icon?: LucideIcon;
  title: string;
  subtitle: string;
}

const SubjectHeading = ({ icon, title, subtitle }: Props) => (
  <Row>
    {icon ? <IconTile icon={icon} /> : <Avatar name={title} />}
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
