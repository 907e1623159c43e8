import { useTranslation } from 'react-i18next';
import { formatFigure } from '../../../../domain/money/formatMoney';
import {
  DAILY_CAP_CENTS,
  TRANSFER_CAP_CENTS,
} from '../../../../domain/payments/limits';
import { useErrorText } from '../../../helper/useErrorText';
import { useFormat } from '../../../helper/useFormat';
import { useLanguage } from '../../../i18n/useLanguage';
import { useGetInstantLimitsQuery } from '../../../store/api/transfers';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import FactRow from '../../components/FactRow';
import FormAmountField from '../../components/FormAmountField';
import Notice from '../../components/Notice';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Text from '../../components/Text';
import DailyCapCard from '../checkout/DailyCapCard';
import { useLimitsForm } from './useLimitsForm';

const FIELDS = [
  { name: 'perPayment', capCents: TRANSFER_CAP_CENTS },
  { name: 'perDay', capCents: DAILY_CAP_CENTS },
] as const;

const PaymentLimitsScreen = () => {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const errorText = useErrorText();
  const query = useGetInstantLimitsQuery();
  const { form, saving, submit } = useLimitsForm(query.data);
  const { isDirty } = form.formState;
  const footer = query.data && (
    <>
      {saving.error && (
        <Notice tone="error" message={errorText(saving.error)} />
      )}
      <Button
        label={t('transfers.limits.save')}
        onPress={submit}
        loading={saving.isLoading}
        disabled={!isDirty}
        needsNetwork
      />
    </>
  );

  return (
    <Screen title={t('transfers.limits.title')} footer={footer}>
      <QueryState query={query}>
        {() => (
          <>
            <DailyCapCard>
              <Divider />
              {FIELDS.map(({ name, capCents }) => (
                <FactRow
                  key={name}
                  label={t(`transfers.limits.bank.${name}`)}
                  value={format.money(capCents)}
                />
              ))}
            </DailyCapCard>
            <Section title={t('transfers.limits.own')}>
              <Card>
                <Text variant="small" tone="muted">
                  {t('transfers.limits.explanation')}
                </Text>
                {FIELDS.map(({ name, capCents }) => (
                  <FormAmountField
                    key={name}
                    control={form.control}
                    name={name}
                    large={false}
                    label={t(`transfers.limits.${name}`)}
                    placeholder={formatFigure(capCents, language)}
                    hint={t('transfers.limits.upTo', {
                      amount: format.money(capCents, { compact: true }),
                    })}
                  />
                ))}
              </Card>
            </Section>
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default PaymentLimitsScreen;
