import { StyleSheet, View } from 'react-native';
import { Switch as PaperSwitch, type SwitchProps } from 'react-native-paper';
import { radius } from '../../../src/theme';

/** A browser has no switch of its own, so this one is given a phone's size and shape. */
const Switch = (props: SwitchProps) => (
  <View style={[styles.track, { backgroundColor: props.ios_backgroundColor }]}>
    <PaperSwitch {...props} style={styles.control} />
  </View>
);

export default Switch;

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: radius.pill },
  control: { height: 24 },
});
