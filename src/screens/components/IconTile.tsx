import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_COLOURS, useTheme } from '../../theme';

const TONES = {
  ...STATUS_COLOURS,
  accent: { ink: 'onTile', ground: 'tile' },
  positive: { ink: 'onTile', ground: 'positiveTile' },
  soft: STATUS_COLOURS.info,
} as const;

export type IconTone = keyof typeof TONES;

interface Props {
  icon: LucideIcon;
  tone?: IconTone;
  colour?: string;
  size?: number;
}

const IconTile = ({
  icon: Icon,
  tone = 'accent',
  colour,
  size = 40,
}: Props) => {
  const { colours } = useTheme();
  const { ink, ground } = TONES[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size / 4,
          backgroundColor: colour ?? colours[ground],
        },
      ]}
    >
      <Icon size={size / 2} color={colours[ink]} />
    </View>
  );
};

export default memo(IconTile);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
