import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { checkedBy } from '../../../../domain/api/schemas';
import { object } from '../../../../domain/api/yup';
import { formatFigure } from '../../../../domain/money/formatMoney';
import { parseAmount } from '../../../../domain/money/parseAmount';
import {
  DAILY_CAP_CENTS,
  TRANSFER_CAP_CENTS,
} from '../../../../domain/payments/limits';
import {
  raisesLimit,
  type InstantLimits,
} from '../../../../domain/transfers/instantLimits';
import { useLanguage } from '../../../i18n/useLanguage';
import { useAppNavigation } from '../../../navigation/routes';
import { useSetInstantLimitsMutation } from '../../../store/api/transfers';
import { showToast } from '../../components/toast';
import { centsOf } from '../checkout/centsOf';

const upTo = (capCents: number) =>
  checkedBy(parseAmount)
    .notRequired()
    .ensure()
    .trim()
    .test(
      'withinCap',
      'limitAboveCap',
      typed => centsOf(typed ?? '') <= capCents,
    );

const schema = object({
  perPayment: upTo(TRANSFER_CAP_CENTS),
  perDay: upTo(DAILY_CAP_CENTS),
});

const toLimit = (typed?: string | null) => centsOf(typed ?? '') || null;

/** A lower limit is saved at once; a higher one goes on to its authorisation. */
export function useLimitsForm(current: InstantLimits | undefined) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const [setLimits, saving] = useSetInstantLimitsMutation();

  const toText = (cents?: number | null) =>
    cents ? formatFigure(cents, language) : '';
  const form = useForm({
    mode: 'onTouched',
    resolver: yupResolver(schema),
    values: {
      perPayment: toText(current?.perPaymentCents),
      perDay: toText(current?.perDayCents),
    },
  });

  const submit = form.handleSubmit(async ({ perPayment, perDay }) => {
    const wanted = {
      perPaymentCents: toLimit(perPayment),
      perDayCents: toLimit(perDay),
    };
    if (current && raisesLimit(current, wanted))
      return navigation.navigate('RaiseLimits', { limits: wanted });
    if ((await setLimits({ body: wanted })).error) return;
    showToast(t('transfers.limits.saved'));
    if (navigation.isFocused()) navigation.goBack();
  });

  return { form, saving, submit };
}
