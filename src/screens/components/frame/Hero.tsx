import { useContext } from 'react';
import { View } from 'react-native';
import { makeStyles, space } from '../../../theme';
import Band from './Band';
import { BarHeightContext } from './Frame';
import type { FrameProps } from './frameProps';

/** Band kept above the page, which shows when iOS lets it bounce. */
const OVERSCROLL = 600;

export const USUAL_OVERLAP = 40;

const Hero = ({ variant, hero, overlap = USUAL_OVERLAP }: FrameProps) => {
  const styles = useStyles();
  const barHeight = useContext(BarHeightContext);

  return (
    <View
      style={[
        styles.hero,
        {
          paddingBottom: overlap + (hero ? space.md : 0),
          marginBottom: overlap ? -overlap : space.lg,
        },
      ]}
    >
      <View style={styles.overscroll} />
      <Band
        offset={barHeight}
        centredBelow={variant === 'hero' ? barHeight : undefined}
      />
      {hero}
    </View>
  );
};

export default Hero;

const useStyles = makeStyles(({ colours }) => ({
  hero: { paddingHorizontal: space.lg, paddingTop: space.xs },
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL,
    left: 0,
    right: 0,
    height: OVERSCROLL,
    backgroundColor: colours.bandStart,
  },
}));
