import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radius, STATUS_COLOURS, useTheme, type StatusTone } from '../../theme';

interface Props {
  icon: LucideIcon;
  tone?: StatusTone;
}

const IconHalo = ({ icon: Icon, tone = 'info' }: Props) => {
  const { colours } = useTheme();
  const { ink, ground } = STATUS_COLOURS[tone];
  return (
    <View
      aria-hidden
      style={[styles.halo, { backgroundColor: `${colours[ground]}73` }]}
    >
      <View style={[styles.disc, { backgroundColor: colours[ground] }]}>
        <Icon size={36} color={colours[ink]} strokeWidth={1.8} />
      </View>
    </View>
  );
};

export default IconHalo;

const styles = StyleSheet.create({
  halo: { alignSelf: 'center', padding: 9, borderRadius: radius.pill },
  disc: { padding: 18, borderRadius: radius.pill },
});
