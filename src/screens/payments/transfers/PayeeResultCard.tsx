import ShieldQuestion from 'lucide-react-native/icons/shield-question-mark';
import UserCheck from 'lucide-react-native/icons/user-round-check';
import UserSearch from 'lucide-react-native/icons/user-round-search';
import UserX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { inGroupsOfFour } from '../../../../domain/text';
import type { PayeeCheck } from '../../../../domain/transfers/api';
import { markDifferences } from '../../../../domain/transfers/markDifferences';
import type { TransferPayload } from '../../../../domain/transfers/transfer';
import { useAnnouncement } from '../../../helper/accessibility';
import { makeStyles, radius, space } from '../../../theme';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import IconHalo from '../../components/IconHalo';
import Text from '../../components/Text';
import MarkedName from './MarkedName';

const LOOKS = {
  match: { icon: UserCheck, tone: 'positive' },
  closeMatch: { icon: UserSearch, tone: 'warning' },
  noMatch: { icon: UserX, tone: 'error' },
  unavailable: { icon: ShieldQuestion, tone: 'warning' },
} as const;

interface Props {
  check: PayeeCheck;
  payee: TransferPayload;
  children: ReactNode;
}

const PayeeResultCard = ({ check, payee, children }: Props) => {
  const { result, suggestedName, bankName } = check;
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`transfers.check.${result}.title`);
  const names = markDifferences(
    payee.payeeName,
    suggestedName ?? payee.payeeName,
  );
  useAnnouncement(title);

  return (
    <Card gap={space.lg}>
      <View style={styles.verdict}>
        <IconHalo {...LOOKS[result]} />
        <Text role="heading" aria-level={2} variant="figure" align="center">
          {title}
        </Text>
        <Text tone="muted" align="center">
          {t(`transfers.check.${result}.message`)}
        </Text>
      </View>
      <View style={styles.names}>
        <MarkedName label={t('transfers.check.typed')} runs={names.typed} />
        <Divider />
        {suggestedName ? (
          <MarkedName
            label={t('transfers.check.holder')}
            runs={names.suggested}
          />
        ) : (
          <MarkedName
            label={bankName ?? 'IBAN'}
            runs={[{ text: inGroupsOfFour(payee.iban), differs: false }]}
          />
        )}
      </View>
      {children}
    </Card>
  );
};

export default PayeeResultCard;

const useStyles = makeStyles(({ colours }) => ({
  verdict: { gap: space.sm, paddingTop: space.xs },
  names: {
    borderWidth: 1,
    borderColor: colours.divider,
    borderRadius: radius.control,
  },
}));
