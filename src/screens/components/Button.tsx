import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { makeStyles, radius, space, TOUCH_TARGET, useTheme } from '../../theme';
import Text from './Text';
import Touchable, { useBlocked } from './Touchable';

const LABEL_TONES = {
  primary: 'onAccent',
  destructive: 'onAccent',
  outlined: 'accent',
  text: 'accent',
} as const;

export interface ButtonProps {
  label: string;
  /** A fuller name for screen readers, which begins with the label. */
  spokenLabel?: string;
  onPress(): void;
  variant?: keyof typeof LABEL_TONES;
  icon?: LucideIcon;
  loading?: boolean;
  disabled?: boolean;
  needsNetwork?: boolean;
  compact?: boolean;
}

const Button = ({
  label,
  spokenLabel,
  onPress,
  variant = 'primary',
  icon: Icon,
  loading = false,
  compact,
  ...availability
}: ButtonProps) => {
  const { colours } = useTheme();
  const styles = useStyles();
  const blocked = useBlocked(availability) && !loading;
  const tone = blocked ? 'muted' : LABEL_TONES[variant];

  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={loading}
      disabled={blocked}
      // A busy button ignores presses but stays enabled, so that it keeps the focus.
      onPress={loading ? undefined : onPress}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        blocked && variant !== 'text' && styles.blocked,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colours[tone]} />
      ) : (
        Icon && <Icon size={20} color={colours[tone]} />
      )}
      <Text
        variant={compact ? 'label' : 'strong'}
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
};

export default Button;

const useStyles = makeStyles(({ colours }) => ({
  button: {
    opacity: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colours.accent },
  destructive: { backgroundColor: colours.error },
  outlined: {
    backgroundColor: colours.card,
    borderWidth: 1,
    borderColor: colours.accent,
  },
  text: { minHeight: TOUCH_TARGET, paddingHorizontal: space.sm },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md },
  blocked: {
    backgroundColor: colours.divider,
    borderColor: colours.divider,
  },
  label: { flexShrink: 1 },
}));
