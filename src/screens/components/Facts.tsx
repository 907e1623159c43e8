import FactRow from './FactRow';

interface Props {
  facts: { label: string; value: string; strong?: boolean }[];
}

const Facts = ({ facts }: Props) =>
  facts.map((fact, index) => <FactRow key={index} {...fact} />);

export default Facts;
