import type { Fact } from '../../../domain/products/productRules';
import FactRow from '../components/FactRow';

const Facts = ({ facts }: { facts: Fact[] }) =>
  facts.map(fact => <FactRow key={fact.label} {...fact} />);

export default Facts;
