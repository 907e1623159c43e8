import { KIND_RULES } from '../../../../domain/payments/kinds';
import type { Operation } from '../../../../domain/payments/operation';
import { useLanguage } from '../../../i18n/useLanguage';
import FactRow from '../../components/FactRow';

const KindFacts = ({ operation }: { operation: Operation }) => {
  const language = useLanguage();
  return KIND_RULES[operation.kind]
    .facts(operation, language)
    .map((fact, index) => <FactRow key={index} {...fact} />);
};

export default KindFacts;
