import { useTranslation } from 'react-i18next';
import type { Operation } from '../../../../domain/payments/operation';
import { useFormat } from '../../../helper/useFormat';
import FactRow from '../../components/FactRow';

interface Props {
  operation: Operation;
  onCopy?(): void;
}

const ReferenceFacts = ({ operation, onCopy }: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { reference, providerReference, feeCents, status } = operation;
  return (
    <>
      <FactRow
        label={t('common.reference')}
        value={reference}
        onCopy={onCopy}
      />
      {!!providerReference && (
        <FactRow
          label={t('payments.providerReference')}
          value={providerReference}
        />
      )}
      {feeCents > 0 && status === 'executed' && (
        <FactRow label={t('payments.fees')} value={format.money(feeCents)} />
      )}
    </>
  );
};

export default ReferenceFacts;
