import { useTranslation } from 'react-i18next';
import type { Application } from '../../../../domain/products/application';
import { PRODUCT_RULES } from '../../../../domain/products/products';
import { useFormat } from '../../../helper/useFormat';
import AccountFact from '../../accounts/AccountFact';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import FactRow from '../../components/FactRow';
import Facts from '../../components/Facts';
import Section from '../../components/Section';
import { useVoice } from '../useVoice';

interface Props {
  application: Application;
  onChange?(): void;
}

const TermsSection = ({ application, onChange }: Props) => {
  const { t } = useTranslation();
  const voice = useVoice();
  const { privateMoney } = useFormat();
  const { product, params, reference, signature } = application;
  // Once signed, the figures are the customer's own money, which the eye hides.
  const money = signature ? privateMoney : voice.money;

  return (
    <Section
      title={t('products.application.terms')}
      action={
        onChange && {
          label: t('common.edit'),
          spokenLabel: t('products.application.editTerms'),
          onPress: onChange,
        }
      }
    >
      <Card>
        <Facts
          facts={PRODUCT_RULES[product].keyFacts(application, {
            ...voice,
            money,
          })}
        />
        <Divider />
        <AccountFact
          label={t('products.form.linkedAccount')}
          accountId={'accountId' in params ? params.accountId : undefined}
        />
        <FactRow label={t('common.reference')} value={reference} />
      </Card>
    </Section>
  );
};

export default TermsSection;
