import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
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
      style={{
        width: size,
        height: size,
        borderRadius: size / 4,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colour ?? colours[ground],
      }}
    >
      <Icon size={size / 2} color={colours[ink]} />
    </View>
  );
};

export default IconTile;
