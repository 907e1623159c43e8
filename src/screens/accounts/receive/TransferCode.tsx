import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { makeStyles, radius, useTheme } from '../../../theme';
import Balance from '../../components/Balance';
import Text from '../../components/Text';

const SIZE = 224;
const QUIET_ZONE = 22;

interface Props {
  code: string | null;
  name: string;
  amountCents?: number;
}

/** Black on white in either theme, since not every scanner reads an inverted code. */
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
            <QRCode value={code} ecl="M" size={SIZE} quietZone={QUIET_ZONE} />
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
