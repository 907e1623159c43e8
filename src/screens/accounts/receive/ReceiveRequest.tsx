import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_RECEIVE_PURPOSE_LENGTH,
  receiveCode,
} from '../../../../domain/accounts/receiveCode';
import { parseAmount } from '../../../../domain/money/parseAmount';
import { inGroupsOfFour, tidyText } from '../../../../domain/text';
import { useCopy } from '../../../helper/useCopy';
import { useFormat } from '../../../helper/useFormat';
import { useCustomer } from '../../../hooks/useCustomer';
import { useDevice } from '../../../native/DeviceContext';
import AmountField from '../../components/AmountField';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import FactRow from '../../components/FactRow';
import Field from '../../components/Field';
import Section from '../../components/Section';
import { showToast } from '../../components/toast';
import TransferCode from './TransferCode';

const ReceiveRequest = ({ iban }: { iban: string }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const device = useDevice();
  const copy = useCopy();
  const name = useCustomer().fullName;
  const [typedAmount, setTypedAmount] = useState('');
  const [purpose, setPurpose] = useState('');

  const amount = parseAmount(typedAmount);
  const amountCents = amount.ok ? amount.value : undefined;
  const amountFault =
    amount.ok || amount.reason === 'required' ? undefined : amount.reason;
  const code = receiveCode({ name, iban, amountCents, purpose });

  const share = () => {
    const lines = [
      [t('accounts.receive.holder'), name],
      [t('accounts.iban'), iban],
      [t('common.amount'), amountCents && format.money(amountCents)],
      [t('accounts.receive.purpose'), tidyText(purpose)],
    ].flatMap(([label, value]) => (value ? `${label}: ${value}` : []));
    device
      .shareText(lines.join('\n'))
      .catch(() => showToast(t('common.notShared'), 'error'));
  };

  return (
    <>
      <Card>
        <TransferCode
          code={amountFault ? null : code}
          name={name}
          amountCents={amountCents}
        />
        <Divider />
        <FactRow label={t('accounts.receive.holder')} value={name} />
        <FactRow
          label={t('accounts.iban')}
          value={inGroupsOfFour(iban)}
          onCopy={() => copy(iban, t('accounts.ibanCopied'))}
        />
      </Card>
      <Button
        icon={Share2}
        label={t('accounts.receive.share')}
        disabled={!code || !!amountFault}
        onPress={share}
      />
      <Section title={t('accounts.receive.request')}>
        <Card>
          <AmountField
            label={t('accounts.receive.amount')}
            value={typedAmount}
            onChangeText={setTypedAmount}
            error={amountFault}
          />
          <Field
            label={t('accounts.receive.purposeField')}
            value={purpose}
            onChangeText={setPurpose}
            counter={MAX_RECEIVE_PURPOSE_LENGTH}
            error={code ? undefined : 'tooLong'}
          />
        </Card>
      </Section>
    </>
  );
};

export default ReceiveRequest;
