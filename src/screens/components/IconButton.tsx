import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { radius, TOUCH_TARGET, useTheme, type Colours } from '../../theme';
import Touchable, { type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: LucideIcon;
  label: string;
  tone?: keyof Colours;
}

const IconButton = ({
  icon: Icon,
  label,
  tone = 'accent',
  style,
  ...rest
}: Props) => {
  const { colours } = useTheme();
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...rest}>
      <Icon size={22} color={colours[tone]} strokeWidth={1.9} />
    </Touchable>
  );
};

export default memo(IconButton);

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
