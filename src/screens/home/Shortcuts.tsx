import type { LucideIcon } from 'lucide-react-native';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { canPayFrom, type Account } from '../../../domain/accounts/account';
import { useAppNavigation } from '../../navigation/routes';
import { makeStyles, radius, space, useTheme } from '../../theme';
import Card from '../components/Card';
import Text from '../components/Text';
import Touchable, { type TouchableProps } from '../components/Touchable';

interface ShortcutProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
}

const Shortcut = ({ icon: Icon, label, ...press }: ShortcutProps) => {
  const { colours } = useTheme();
  const styles = useStyles();
  return (
    <Touchable style={styles.shortcut} {...press}>
      <Card>
        <Icon size={24} color={colours.accent} strokeWidth={1.8} />
      </Card>
      <Text variant="label" align="center">
        {label}
      </Text>
    </Touchable>
  );
};

interface Props {
  accounts: Account[];
  current?: Account;
}

const Shortcuts = ({ accounts, current }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { navigate } = useAppNavigation();
  const accountId = (
    current && canPayFrom(current) ? current : accounts.find(canPayFrom)
  )?.id;

  return (
    <View style={styles.shortcuts}>
      <Shortcut
        needsNetwork
        icon={Zap}
        label={t('home.shortcuts.instant')}
        onPress={() =>
          navigate('Transfer', { kind: 'instantTransfer', accountId })
        }
      />
      <Shortcut
        needsNetwork
        icon={Smartphone}
        label={t('home.shortcuts.topUp')}
        onPress={() => navigate('TopUp', { kind: 'topUp', accountId })}
      />
      <Shortcut
        needsNetwork
        icon={ScanLine}
        label={t('home.shortcuts.scan')}
        onPress={() => navigate('Scan', { accountId })}
      />
      <Shortcut
        icon={QrCode}
        label={t('home.shortcuts.receive')}
        disabled={!accountId}
        onPress={() => accountId && navigate('Receive', { accountId })}
      />
    </View>
  );
};

export default Shortcuts;

const useStyles = makeStyles(({ largeText }) => ({
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.md,
    marginVertical: space.xs,
  },
  shortcut: {
    flexBasis: largeText ? '50%' : 'auto',
    minWidth: 68,
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.card,
  },
}));
