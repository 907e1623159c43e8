import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { makeStyles, radius, space, TOUCH_TARGET, useTheme } from '../../theme';
import Text from './Text';
import Touchable from './Touchable';

interface Props {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
  tone?: 'warning';
  disabled?: boolean;
}

const Checkbox = ({ label, checked, onChange, tone, disabled }: Props) => {
  const { colours } = useTheme();
  const styles = useStyles();
  const ink = colours[tone ?? (checked ? 'accent' : 'border')];
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.row, tone && styles.warning]}
    >
      <View
        style={[
          styles.box,
          { borderColor: ink },
          checked && { backgroundColor: ink },
        ]}
      >
        {checked && (
          <Check size={16} color={colours.onAccent} strokeWidth={3} />
        )}
      </View>
      <Text variant="small" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

export default Checkbox;

const useStyles = makeStyles(({ colours }) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  warning: {
    padding: 14,
    borderRadius: radius.control,
    backgroundColor: colours.warningTint,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.input,
  },
  label: { flex: 1 },
}));
