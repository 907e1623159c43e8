import { View } from 'react-native';
import { makeStyles, radius, space, TOUCH_TARGET } from '../../theme';
import type { ChoiceProps } from './OptionSheet';
import Text from './Text';
import Touchable from './Touchable';

const Segments = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value, { spokenLabel?: string }> & { label: string }) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            aria-label={option.spokenLabel}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text
              variant="label"
              tone={chosen ? 'onAccent' : 'onTint'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

export default Segments;

const useStyles = makeStyles(({ colours }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colours.tint,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: colours.accent },
}));
