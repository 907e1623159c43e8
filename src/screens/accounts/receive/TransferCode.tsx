import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { makeStyles, radius, useTheme } from '../../../theme';
import Balance from '../../components/Balance';
import Text from '../../components/Text';

const SIZE = 224;
const QUIET_MODULES = 4;

/** Black on white in either theme, since not every scanner reads an inverted code. */
const Modules = ({ text }: { text: string }) => {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_MODULES });
  const squares = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${size} ${size}`}>
      <Rect width={size} height={size} fill="white" />
      <Path d={squares.join('')} fill="black" />
    </Svg>
  );
};

interface Props {
  code: string | null;
  name: string;
  amountCents?: number;
}

const TransferCode = ({ code, name, amountCents }: Props) => {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const styles = useStyles();
  return (
    <>
      <View style={styles.frame}>
        {code ? (
          <View
            accessible
            role="img"
            aria-label={t('accounts.receive.code', { name })}
          >
            <Modules text={code} />
          </View>
        ) : (
          <QrCode size={64} color={colours.border} strokeWidth={1.4} />
        )}
      </View>
      {amountCents !== undefined && (
        <Balance alwaysShown align="center" cents={amountCents} />
      )}
      <Text variant="small" tone="muted" align="center">
        {t(code ? 'accounts.receive.hint' : 'accounts.receive.noCode')}
      </Text>
    </>
  );
};

export default TransferCode;

const useStyles = makeStyles(({ colours }) => ({
  frame: {
    width: SIZE + 4,
    height: SIZE + 4,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radius.sheet,
    borderColor: colours.accent,
  },
}));
