import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { lastExecutionDate } from '../../../../domain/payments/limits';
import { f24Schema } from '../../../../domain/taxes/f24';
import {
  F24_SECTIONS,
  type F24Row,
  type F24Section,
} from '../../../../domain/taxes/f24Row';
import {
  balanceCents,
  findSheetFault,
  hasCredits,
} from '../../../../domain/taxes/f24Sheet';
import { useErrorText } from '../../../helper/useErrorText';
import { useCustomer } from '../../../hooks/useCustomer';
import type { ScreenProps } from '../../../navigation/routes';
import Amount from '../../components/Amount';
import Card from '../../components/Card';
import DateField from '../../components/DateField';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Text from '../../components/Text';
import PaymentFormScreen from '../checkout/PaymentFormScreen';
import { usePaymentForm } from '../checkout/usePaymentForm';
import { usePaymentLimits } from '../checkout/usePaymentLimits';
import F24RowSheet from './F24RowSheet';
import F24SectionCard from './F24SectionCard';
import TaxpayerCard, { type F24Values } from './TaxpayerCard';

const kind = 'f24';

const F24Screen = ({ route }: ScreenProps<'F24'>) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const customer = useCustomer();
  const [editing, setEditing] = useState<{
    section: F24Section;
    index: number;
  }>();

  const payment = usePaymentForm<F24Values>({
    name: kind,
    prefill: route.params.prefill,
    schema: f24Schema,
    blank: {
      form: 'ordinario',
      taxpayerCode: customer.taxCode,
      taxpayerName: customer.fullName,
      secondTaxCode: '',
      roleCode: '',
      officeCode: '',
      actCode: '',
      operationCode: '',
      rows: [],
      executionDate: undefined,
    },
    toRequest: ({ executionDate: _chosen, ...payload }) => ({
      kind,
      amountCents: balanceCents(payload.rows),
      executionDate: laterDate,
      payload,
    }),
  });
  const { form, account } = payment;
  const sheet = form.watch();
  const { rows, executionDate } = sheet;
  const amountCents = balanceCents(rows);
  const {
    today,
    laterDate,
    error: limitError,
  } = usePaymentLimits({
    kind,
    account,
    amountCents,
    executionDate,
  });
  const fault = hasCredits(rows)
    ? 'f24OffsetNotAllowed'
    : (findSheetFault(sheet) ?? limitError);

  function replaceRow(index: number, ...replacement: F24Row[]) {
    form.setValue('rows', [
      ...rows.slice(0, index),
      ...replacement,
      ...rows.slice(index + 1),
    ]);
    setEditing(undefined);
  }

  return (
    <PaymentFormScreen
      title={t('taxes.f24.title')}
      payment={payment}
      disabled={!!fault}
      footer={
        <>
          {fault && rows.length > 0 && (
            <Notice tone="error" message={errorText(fault)} />
          )}
          <Row wrap justify="space-between" aria-live="polite">
            <Text variant="strong">{t('taxes.f24.total')}</Text>
            <Amount cents={amountCents} variant="figure" alwaysShown />
          </Row>
        </>
      }
    >
      <TaxpayerCard form={form} />
      <Section title={t('taxes.f24.rows')}>
        {rows.length === 0 && (
          <Text variant="small" tone="muted">
            {t('taxes.f24.noRows')}
          </Text>
        )}
        {F24_SECTIONS.map(section => (
          <F24SectionCard
            key={section}
            section={section}
            sheet={sheet}
            onOpenRow={index => setEditing({ section, index })}
          />
        ))}
      </Section>
      <Card>
        <DateField
          label={t('taxes.f24.date')}
          hint={t('taxes.f24.dateHint')}
          error={form.formState.errors.executionDate?.message}
          value={laterDate ?? today}
          min={today}
          max={lastExecutionDate(today)}
          onChange={day =>
            form.setValue('executionDate', day > today ? day : undefined, {
              shouldValidate: true,
            })
          }
        />
      </Card>
      {!hasCredits(rows) && (
        <Notice
          title={t('taxes.f24.credits')}
          message={errorText('f24OffsetNotAllowed')}
        />
      )}
      {editing && (
        <F24RowSheet
          section={editing.section}
          row={rows[editing.index]}
          onSave={row => replaceRow(editing.index, row)}
          onRemove={() => replaceRow(editing.index)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </PaymentFormScreen>
  );
};

export default F24Screen;
