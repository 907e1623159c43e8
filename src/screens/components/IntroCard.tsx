import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Card from './Card';
import IconHalo from './IconHalo';
import Text from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** Opens a screen that asks for one thing, and says why. */
const IntroCard = ({ icon, title, message }: Props) => (
  <Card>
    <View style={styles.centred}>
      <IconHalo icon={icon} tone="info" />
      <Text variant="title" align="center" role="heading">
        {title}
      </Text>
      <Text tone="muted" align="center">
        {message}
      </Text>
    </View>
  </Card>
);

const styles = StyleSheet.create({
  centred: { alignItems: 'center', gap: space.sm },
});

export default IntroCard;
