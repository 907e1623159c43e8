import { useTranslation } from 'react-i18next';
import type { Application } from '../../../../domain/products/application';
import { PRODUCT_RULES } from '../../../../domain/products/products';
import { useListAccountsQuery } from '../../../store/api/accounts';
import { useAccountName } from '../../accounts/useAccountName';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import FactRow from '../../components/FactRow';
import Section from '../../components/Section';
import Facts from '../Facts';
import { useVoice } from '../useVoice';

interface Props {
  application: Application;
  onChange?(): void;
}

const TermsSection = ({ application, onChange }: Props) => {
  const { t } = useTranslation();
  const voice = useVoice();
  const nameOf = useAccountName();
  const { product, params, reference } = application;
  const linked = useListAccountsQuery().data?.items.find(
    ({ id }) => 'accountId' in params && id === params.accountId,
  );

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
        <Facts facts={PRODUCT_RULES[product].keyFacts(application, voice)} />
        <Divider />
        {linked && (
          <FactRow
            label={t('products.form.linkedAccount')}
            value={nameOf(linked)}
          />
        )}
        <FactRow label={t('common.reference')} value={reference} />
      </Card>
    </Section>
  );
};

export default TermsSection;
