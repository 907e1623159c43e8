import { View } from 'react-native';
import { makeStyles, radius, space, useTheme } from '../../theme';
import FieldNote from './FieldNote';
import type { ChoiceProps } from './OptionSheet';
import Text from './Text';
import Touchable from './Touchable';

interface Props<Value> extends ChoiceProps<Value> {
  label: string;
  columns?: number;
  large?: boolean;
  error?: string;
}

const ChoiceGrid = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
  columns = 3,
  large,
  error,
}: Props<Value>) => {
  const { largeText } = useTheme();
  const styles = useStyles();
  const across = largeText ? Math.max(Math.floor(columns / 2), 1) : columns;

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map(option => {
          const chosen = option.value === value;
          return (
            <View
              key={option.value}
              style={[
                styles.cell,
                { width: `${Math.floor(1e4 / across) / 100}%` },
              ]}
            >
              <Touchable
                role="radio"
                aria-checked={chosen}
                disabled={option.disabled}
                onPress={() => onChange(option.value)}
                style={[
                  styles.choice,
                  large && styles.large,
                  chosen && styles.chosen,
                ]}
              >
                <Text
                  variant={large ? 'title' : 'label'}
                  tone={chosen ? 'onAccent' : 'text'}
                  align="center"
                >
                  {option.label}
                </Text>
                {!!option.detail && (
                  <Text
                    variant="caption"
                    tone={chosen ? 'onAccent' : 'muted'}
                    align="center"
                  >
                    {option.detail}
                  </Text>
                )}
              </Touchable>
            </View>
          );
        })}
      </View>
      <FieldNote error={error} />
    </View>
  );
};

export default ChoiceGrid;

const useStyles = makeStyles(({ colours }) => ({
  field: { gap: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  choice: {
    flexGrow: 1,
    minHeight: 46,
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colours.border,
  },
  large: { minHeight: 60 },
  chosen: { borderColor: colours.accent, backgroundColor: colours.accent },
}));
