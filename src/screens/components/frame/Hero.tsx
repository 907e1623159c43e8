import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, space } from '../../../theme';
import { useOnline } from '../contexts';
import Notice from '../Notice';
import Band from './Band';
import { BarHeightContext } from './Frame';
import type { FrameProps } from './frameProps';

/** Band kept above the page, which shows when iOS lets it bounce. */
const OVERSCROLL = 600;

const Hero = ({ variant, hero, overlap = 40, offlineText }: FrameProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const barHeight = useContext(BarHeightContext);
  const filled = !online || !!hero;

  return (
    <View
      style={[
        styles.hero,
        {
          paddingBottom: overlap + (filled ? space.md : 0),
          marginBottom: overlap ? -overlap : space.lg,
        },
      ]}
    >
      <View style={styles.overscroll} />
      <Band offset={barHeight} centred={variant === 'hero'} />
      {!online && (
        <Notice
          tone="warning"
          icon={CloudOff}
          message={offlineText ?? t('common.offlineBanner')}
        />
      )}
      {!!hero && <View>{hero}</View>}
    </View>
  );
};

export default Hero;

const useStyles = makeStyles(({ colours }) => ({
  hero: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs },
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL,
    left: 0,
    right: 0,
    height: OVERSCROLL,
    backgroundColor: colours.bandStart,
  },
}));
