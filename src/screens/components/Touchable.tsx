import { useContext } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReportActivity } from '../../hooks/useReportActivity';
import { PullingContext, useOnline } from './contexts';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  onPress?(): void;
  /** Disables it while the bank cannot be reached. */
  needsNetwork?: boolean;
  style?: StyleProp<ViewStyle>;
}

// In a browser, Pressable takes the space bar on buttons alone.
const pressOnSpace = (press: () => void): object => ({
  onKeyDown(event: { key?: string; preventDefault(): void }) {
    if (event.key !== ' ') return;
    event.preventDefault();
    press();
  },
});

export const useBlocked = ({
  disabled,
  needsNetwork,
}: Pick<TouchableProps, 'disabled' | 'needsNetwork'>) =>
  Boolean((!useOnline() && needsNetwork) || disabled);

const Touchable = ({
  role = 'button',
  disabled,
  needsNetwork,
  onPress,
  style,
  ...rest
}: TouchableProps) => {
  const blocked = useBlocked({ disabled, needsNetwork });
  const reportActivity = useReportActivity();
  const pulling = useContext(PullingContext);
  const press = () => {
    reportActivity();
    if (!pulling.current) onPress?.();
  };

  return (
    <Pressable
      role={role}
      disabled={blocked}
      onPress={press}
      style={({ pressed }) => [
        blocked && styles.blocked,
        style,
        pressed && styles.pressed,
      ]}
      {...(role !== 'button' && !blocked && pressOnSpace(press))}
      {...rest}
    />
  );
};

export default Touchable;

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  blocked: { opacity: 0.4 },
});
