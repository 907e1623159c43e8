import Flashlight from 'lucide-react-native/icons/flashlight';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ScannerProps } from '../../../native/device';
import { useDevice } from '../../../native/DeviceContext';
import {
  makeStyles,
  radius,
  space,
  TOUCH_TARGET,
  useTheme,
} from '../../../theme';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import Text from '../../components/Text';

const CORNERS =
  'M14 28V19a5 5 0 0 1 5-5h9M72 14h9a5 5 0 0 1 5 5v9M86 72v9a5 5 0 0 1-5 5h-9M28 86h-9a5 5 0 0 1-5-5v-9';

const Viewfinder = ({
  allowed,
  ...scanner
}: Omit<ScannerProps, 'torch'> & { allowed: boolean }) => {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const styles = useStyles();
  const { Scanner } = useDevice().camera;
  const [torch, setTorch] = useState(false);

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={t('slips.scan.viewfinder')}
        style={styles.window}
      >
        {allowed && <Scanner torch={torch} {...scanner} />}
        <View style={styles.corners}>
          <Svg
            width="100%"
            height="100%"
            viewBox="0 0 100 100"
            fill="none"
            strokeLinecap="round"
          >
            <Path d={CORNERS} stroke={colours.onBand} strokeWidth={2.4} />
            <Path d={CORNERS} stroke={colours.tile} strokeWidth={1.2} />
          </Svg>
        </View>
      </View>
      <Row justify="center" style={styles.torch}>
        <Chip
          label={t('slips.scan.torch')}
          icon={Flashlight}
          selected={torch}
          disabled={!allowed}
          onPress={() => setTorch(!torch)}
        />
      </Row>
      <Text variant="strong" align="center">
        {t('slips.scan.aim')}
      </Text>
      <Text variant="small" tone="muted" align="center">
        {t('slips.scan.reads')}
      </Text>
    </Card>
  );
};

export default Viewfinder;

const useStyles = makeStyles(({ colours }) => ({
  window: {
    width: '100%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: colours.accent,
    backgroundColor: colours.bandEnd,
  },
  torch: { marginTop: -space.md - TOUCH_TARGET / 2 },
  corners: { position: 'absolute', inset: 0, pointerEvents: 'none' },
}));
