import { memo } from 'react';
import { Text, View } from 'react-native';
import { FONTS, useTheme } from '../theme';
import Mark from './Mark';

interface Props {
  /** The height of the mark. */
  size?: number;
  stacked?: boolean;
}

/** The mark and the name, for the band. */
const Logo = ({ stacked = false, size = stacked ? 70 : 27 }: Props) => {
  const { colours } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label="Limpida"
      style={{
        flexDirection: stacked ? 'column' : 'row',
        alignItems: 'center',
        columnGap: size / 3,
      }}
    >
      <Mark size={size} colour={colours.onBand} />
      <Text
        allowFontScaling={false}
        style={{
          fontFamily: FONTS.bold,
          fontSize: size * (stacked ? 0.5 : 0.76),
          color: colours.onBand,
        }}
      >
        limpida
      </Text>
    </View>
  );
};

export default memo(Logo);
