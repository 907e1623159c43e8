import type { LucideIcon } from 'lucide-react-native';
import { makeStyles, space, useTheme } from '../../theme';
import Card from '../components/Card';
import IconTile from '../components/IconTile';
import Text from '../components/Text';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

const PayTile = ({ icon, label, onPress }: Props) => {
  const { largeText } = useTheme();
  const styles = useStyles();
  return (
    <Card
      gap={largeText ? space.md : space.sm}
      onPress={onPress}
      needsNetwork
      style={styles.tile}
    >
      <IconTile icon={icon} />
      <Text
        variant="label"
        align={largeText ? undefined : 'center'}
        style={styles.label}
      >
        {label}
      </Text>
    </Card>
  );
};

export default PayTile;

const useStyles = makeStyles(({ largeText }) => ({
  tile: largeText
    ? { flexDirection: 'row', alignItems: 'center' }
    : {
        flex: 1,
        minHeight: 102,
        alignItems: 'center',
        paddingHorizontal: space.xs,
        paddingTop: 18,
        paddingBottom: 10,
      },
  label: { flexShrink: 1 },
}));
