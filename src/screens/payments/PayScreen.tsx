import Gauge from 'lucide-react-native/icons/gauge';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Repeat from 'lucide-react-native/icons/repeat-2';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { makeStyles } from '../../theme';
import IconTile from '../components/IconTile';
import ListRow from '../components/ListRow';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import Section from '../components/Section';
import { KIND_LOOKS } from './checkout/kindLooks';
import UnseenPaymentNotice from './checkout/UnseenPaymentNotice';
import { useOpenForm } from './checkout/useOpenForm';
import ComingUpCard from './collections/ComingUpCard';
import PayTile from './PayTile';

const SECTIONS = [
  { name: 'send', kinds: ['instantTransfer', 'transfer', 'topUp'] },
  { name: 'taxes', kinds: ['f24', 'vehicleTax', 'cbill'] },
  { name: 'slips', kinds: ['postalSlip', 'arrowSlip', 'riba'] },
] as const;

const PayScreen = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const openForm = useOpenForm();

  return (
    <Screen variant="tab" title={t('payments.title')} overlap={56}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={ScanLine} size={52} />}
          title={t('payments.hub.scan')}
          subtitle={t('payments.hub.scanDetail')}
          onPress={() => navigation.navigate('Scan')}
          chevron
          needsNetwork
        />
      </RowGroup>
      <UnseenPaymentNotice />
      {SECTIONS.map(({ name, kinds }) => (
        <Section key={name} title={t(`payments.hub.${name}`)}>
          <View style={styles.tiles}>
            {kinds.map(kind => (
              <PayTile
                key={kind}
                icon={KIND_LOOKS[kind].icon}
                label={t(`payments.hub.${kind}`)}
                onPress={() => openForm({ kind })}
              />
            ))}
          </View>
        </Section>
      ))}
      <Section title={t('payments.hub.manage')}>
        <ComingUpCard />
        <RowGroup>
          <ListRow
            icon={ListChecks}
            title={t('payments.list.title')}
            subtitle={t('payments.hub.listDetail')}
            onPress={() => navigation.navigate('Payments')}
            chevron
          />
          <ListRow
            icon={Repeat}
            title={t('quickRepeat.title')}
            subtitle={t('payments.hub.quickRepeatDetail')}
            onPress={() => navigation.navigate('QuickRepeats')}
            chevron
          />
          <ListRow
            icon={Gauge}
            title={t('transfers.limits.title')}
            subtitle={t('payments.hub.limitsDetail')}
            onPress={() => navigation.navigate('PaymentLimits')}
            chevron
          />
        </RowGroup>
      </Section>
    </Screen>
  );
};

export default PayScreen;

const useStyles = makeStyles(({ largeText }) => ({
  tiles: { flexDirection: largeText ? 'column' : 'row', gap: 10 },
}));
