import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET, useTheme } from '../../theme';
import type { ChoiceProps } from './OptionSheet';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

const Swatches = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value, { colour: string }> & { label: string }) => {
  const { colours } = useTheme();
  return (
    <View style={styles.field}>
      <Row wrap justify="space-between">
        <Text variant="label">{label}</Text>
        <Text variant="caption" tone="muted">
          {options.find(option => option.value === value)?.label}
        </Text>
      </Row>
      <Row role="radiogroup" aria-label={label} gap={0} justify="space-between">
        {options.map(option => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              aria-label={option.label}
              onPress={() => onChange(option.value)}
              style={[styles.ring, chosen && { borderColor: option.colour }]}
            >
              <View style={[styles.swatch, { backgroundColor: option.colour }]}>
                {chosen && (
                  <Check size={18} color={colours.onAccent} strokeWidth={3} />
                )}
              </View>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
};

export default Swatches;

const styles = StyleSheet.create({
  field: { gap: space.sm },
  ring: {
    flex: 1,
    maxWidth: TOUCH_TARGET,
    aspectRatio: 1,
    padding: 3,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: 'transparent',
  },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
