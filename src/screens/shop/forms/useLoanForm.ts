import { useTranslation } from 'react-i18next';
import { string } from '../../../../domain/api/yup';
import { formatFigure } from '../../../../domain/money/formatMoney';
import {
  exampleLoan,
  loanParamsSchema,
  loanQuoteOf,
  offersMonths,
  personalLoan,
} from '../../../../domain/products/personalLoan';
import { tidyText } from '../../../../domain/text';
import { useLanguage } from '../../../i18n/useLanguage';
import { centsOf } from '../../payments/checkout/centsOf';
import { typedMeans, typedMeansFields } from './means';
import { useApplicationForm, type FormProps } from './useApplicationForm';
import { useOfferedAmount } from './useOfferedAmount';

const monthsOf = (typed: string) =>
  Number(/^(\d{1,3}) ?(?:mesi|months)?$/i.exec(tidyText(typed))?.[1] ?? 0);

export function useLoanForm({ conditions, saved }: FormProps<'personalLoan'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const offered = useOfferedAmount(conditions);
  const start = saved ?? exampleLoan(conditions).params;
  const initial = {
    accountId: saved?.accountId ?? '',
    amount: formatFigure(start.amountCents, language),
    months: String(start.months),
    purpose: start.purpose,
    ...typedMeans(saved, language),
  };
  const toParams = ({
    amount,
    months,
    monthlyIncome,
    ...choices
  }: typeof initial) => ({
    ...choices,
    amountCents: offered.centsOf(amount),
    months: monthsOf(months),
    monthlyIncomeCents: centsOf(monthlyIncome),
  });

  const application = useApplicationForm({
    product: 'personalLoan',
    schema: loanParamsSchema.pick(['accountId', 'purpose']).shape({
      amount: offered.schema,
      months: string().test(
        'offered',
        t('products.form.monthsRange', {
          min: conditions.minMonths,
          max: conditions.maxMonths,
        }),
        (typed = '') => offersMonths(conditions, monthsOf(typed)),
      ),
      ...typedMeansFields,
    }),
    initial,
    resumed: !!saved,
    toParams,
  });

  const terms = { params: toParams(application.form.watch()), conditions };
  return {
    application,
    months: terms.params.months,
    quote: personalLoan.findMisfit(terms) ? undefined : loanQuoteOf(terms),
  };
}
