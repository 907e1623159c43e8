import { useTranslation } from 'react-i18next';
import { providerReferenceFacts } from '../../../../domain/checkout/providerReference';
import type { Operation } from '../../../../domain/payments/operation';
import { useFormat } from '../../../helper/useFormat';
import { useLanguage } from '../../../i18n/useLanguage';
import FactRow from '../../components/FactRow';
import Facts from '../../components/Facts';

interface Props {
  operation: Operation;
  onCopy?(): void;
}

const ReferenceFacts = ({ operation, onCopy }: Props) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const { reference, feeCents, status } = operation;
  return (
    <>
      <FactRow
        label={t('common.reference')}
        value={reference}
        onCopy={onCopy}
      />
      <Facts facts={providerReferenceFacts(operation, language)} />
      {feeCents > 0 && status === 'executed' && (
        <FactRow label={t('common.fee')} value={format.money(feeCents)} />
      )}
    </>
  );
};

export default ReferenceFacts;
