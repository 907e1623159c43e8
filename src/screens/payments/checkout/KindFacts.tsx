import { View } from 'react-native';
import { KIND_RULES } from '../../../../domain/payments/kinds';
import type { Operation } from '../../../../domain/payments/operation';
import { useLanguage } from '../../../i18n/useLanguage';
import FactRow from '../../components/FactRow';
import Text from '../../components/Text';

const KindFacts = ({ operation }: { operation: Operation }) => {
  const language = useLanguage();
  const facts = KIND_RULES[operation.kind].facts(operation, language);

  return facts.map((fact, index) => {
    // A label's second line, such as an F24 row's columns, takes the whole width.
    const [label = '', detail] = fact.label.split('\n');
    return (
      <View key={index}>
        <FactRow {...fact} label={label} />
        {!!detail && <Text variant="caption">{detail}</Text>}
      </View>
    );
  });
};

export default KindFacts;
