import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, space } from '../../theme';
import Touchable from './Touchable';

interface Props {
  padded?: boolean;
  gap?: number;
  tone?: 'tint';
  onPress?(): void;
  label?: string;
  needsNetwork?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const Card = ({
  padded = true,
  gap = space.md,
  tone,
  onPress,
  label,
  needsNetwork,
  style,
  children,
}: Props) => {
  const styles = useStyles();
  const look = [
    styles[tone ?? 'card'],
    padded && styles.padded,
    { gap },
    style,
  ];
  return onPress ? (
    <Touchable
      aria-label={label}
      needsNetwork={needsNetwork}
      onPress={onPress}
      style={look}
    >
      {children}
    </Touchable>
  ) : (
    <View style={look}>{children}</View>
  );
};

export default Card;

const useStyles = makeStyles(({ colours, shadow }) => ({
  card: {
    borderRadius: radius.card,
    backgroundColor: colours.card,
    boxShadow: shadow,
  },
  tint: { borderRadius: radius.card, backgroundColor: colours.tint },
  padded: { padding: space.lg },
}));
