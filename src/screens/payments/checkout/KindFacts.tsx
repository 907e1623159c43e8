import { KIND_RULES } from '../../../../domain/payments/kinds';
import type { Operation } from '../../../../domain/payments/operation';
import { useLanguage } from '../../../i18n/useLanguage';
import Facts from '../../components/Facts';

const KindFacts = ({ operation }: { operation: Operation }) => {
  const language = useLanguage();
  return (
    <Facts facts={KIND_RULES[operation.kind].facts(operation, language)} />
  );
};

export default KindFacts;
