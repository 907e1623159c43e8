import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { formatFigure } from '../../../../domain/money/formatMoney';
import { useLanguage } from '../../../i18n/useLanguage';
import { useAppNavigation } from '../../../navigation/routes';
import AmountField from '../../components/AmountField';
import { DIGITS, LETTERS_AND_DIGITS } from '../../components/codeKeyboards';
import FormField from '../../components/FormField';
import IconButton from '../../components/IconButton';
import PaymentAmountField from '../checkout/PaymentAmountField';
import PaymentFormScreen from '../checkout/PaymentFormScreen';
import { useWrapping } from '../checkout/useWrapping';
import BoxNumber from './BoxNumber';
import LookupWarning from './LookupWarning';
import NoticeCard from './NoticeCard';
import { NOTICE_PAPERS, type NoticePaper } from './noticePapers';
import PaperCard from './PaperCard';
import type { SlipFormProps } from './papers';
import { useNoticePayment } from './useNoticePayment';

const NoticeForm = (props: SlipFormProps<NoticePaper>) => {
  const { paper, prefill } = props;
  const { t } = useTranslation();
  const wrapping = useWrapping();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { payment, lookup, dueCents, printedCents, limitError } =
    useNoticePayment(props);
  const { control, formState, setValue } = payment.form;
  const { creditorField } = NOTICE_PAPERS[paper];

  const isBlocked = !!lookup.codes && lookup.answer?.status !== 'due';
  const codeField = {
    ...(paper === 'cbill' ? LETTERS_AND_DIGITS : DIGITS),
    // The printed amount belongs to the notice that was found, not to the next one.
    onChangeText: () => dueCents && setValue('amount', ''),
  };
  const codeBox = creditorField ? 2 : 1;
  const amountField = {
    label: t('common.amount'),
    error: isBlocked
      ? undefined
      : (limitError ?? formState.errors.amount?.message),
    trailing: <BoxNumber number={codeBox + 1} />,
  };
  const answer = lookup.codes && (lookup.answer || !lookup.error) && (
    <NoticeCard answer={lookup.answer} />
  );

  return (
    <PaymentFormScreen
      title={t(`slips.papers.${paper}.title`)}
      payment={payment}
      disabled={isBlocked || !!limitError}
      footer={
        !payment.failure && (
          <LookupWarning {...lookup} printedCents={printedCents} />
        )
      }
      actions={
        <IconButton
          icon={ScanLine}
          label={t('slips.scan.title')}
          tone="onBand"
          onPress={() =>
            navigation.replace('Scan', { accountId: payment.account?.id })
          }
        />
      }
    >
      {prefill && answer}
      <PaperCard {...props}>
        {creditorField && (
          <FormField
            control={control}
            name={creditorField}
            label={t(`slips.${creditorField}`)}
            trailing={<BoxNumber number={1} />}
            {...codeField}
          />
        )}
        <FormField
          control={control}
          name="code"
          label={t(`slips.papers.${paper}.code`)}
          hint={
            lookup.looksMistyped && !lookup.answer?.notice
              ? t('slips.looksMistyped')
              : undefined
          }
          trailing={<BoxNumber number={codeBox} />}
          {...wrapping}
          {...codeField}
        />
        {dueCents ? (
          <AmountField
            readOnly
            value={formatFigure(dueCents, language)}
            hint={t('slips.amountIsFixed')}
            {...amountField}
          />
        ) : (
          <PaymentAmountField {...amountField} />
        )}
      </PaperCard>
      {!prefill && answer}
    </PaymentFormScreen>
  );
};

export default NoticeForm;
