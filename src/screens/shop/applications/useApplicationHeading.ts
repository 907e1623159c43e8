import { useTranslation } from 'react-i18next';
import type { Application } from '../../../../domain/products/application';
import { PLAN_NAMES } from '../../../../domain/products/currentAccount';
import { PRODUCT_RULES } from '../../../../domain/products/products';
import { useFormat } from '../../../helper/useFormat';
import { useLanguage } from '../../../i18n/useLanguage';
import { PRODUCT_LOOKS } from '../productLooks';

/** Names an application by its product and its main terms. */
export function useApplicationHeading() {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();

  const summarise = ({ product, params, signature }: Application) => {
    const money = signature ? format.privateMoney : format.money;
    switch (product) {
      case 'currentAccount':
        return t('products.planNamed', {
          plan: PLAN_NAMES[params.plan][language],
        });
      case 'creditCard':
        return t('products.limitOf', {
          amount: money(params.limitCents, { compact: true }),
        });
      default:
        return t('products.amountOver', {
          amount: money(params.amountCents, { compact: true }),
          months: params.months,
        });
    }
  };

  return (application: Application) => ({
    icon: PRODUCT_LOOKS[application.product].icon,
    title: PRODUCT_RULES[application.product].name[language],
    subtitle: summarise(application),
  });
}
