import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, radius, space, TOUCH_TARGET, useTheme } from '../../theme';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

interface Props {
  label: string;
  selected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  disabled?: boolean;
  onPress(): void;
  onRemove?(): void;
}

const Chip = ({
  label,
  selected,
  icon: Icon,
  trailingIcon: TrailingIcon,
  onRemove,
  ...press
}: Props) => {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const styles = useStyles();
  const tone = selected ? 'onTint' : 'text';
  return (
    <Row gap={0} style={styles.chip}>
      <View style={[styles.pill, selected && styles.selected]} />
      <Touchable
        aria-pressed={selected}
        accessibilityState={{ selected }}
        style={[styles.target, onRemove && styles.beforeRemove]}
        {...press}
      >
        {Icon && <Icon size={16} color={colours[tone]} />}
        <Text variant="label" tone={tone} style={styles.label}>
          {label}
        </Text>
        {TrailingIcon && <TrailingIcon size={16} color={colours[tone]} />}
      </Touchable>
      {onRemove && (
        <Touchable
          aria-label={t('common.removeNamed', { name: label })}
          hitSlop={{ left: 6, right: 6 }}
          onPress={onRemove}
          style={styles.remove}
        >
          <X size={16} color={colours[tone]} />
        </Touchable>
      )}
    </Row>
  );
};

export default Chip;

const useStyles = makeStyles(({ colours }) => ({
  chip: { maxWidth: '100%' },
  // The pill is drawn shorter than the area that takes the touch.
  pill: {
    position: 'absolute',
    top: space.xs,
    bottom: space.xs,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderRadius: radius.sheet,
    borderColor: colours.divider,
    backgroundColor: colours.card,
  },
  selected: { borderColor: colours.accent, backgroundColor: colours.tint },
  target: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 13,
    paddingVertical: space.sm,
    borderRadius: radius.sheet,
  },
  beforeRemove: { paddingRight: 0 },
  label: { flexShrink: 1 },
  remove: {
    width: 32,
    height: TOUCH_TARGET,
    paddingLeft: space.xs,
    justifyContent: 'center',
  },
}));
