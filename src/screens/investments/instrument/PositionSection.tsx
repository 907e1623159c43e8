import { useTranslation } from 'react-i18next';
import { romeDay } from '../../../../domain/calendar/days';
import { accruedInterestCents } from '../../../../domain/investments/coupons';
import type { BondTerms } from '../../../../domain/investments/instrument';
import { gainOf, type Position } from '../../../../domain/investments/position';
import Amount from '../../components/Amount';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import FactRow from '../../components/FactRow';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { gainTone, useInvestmentFormat } from '../useInvestmentFormat';

interface Props {
  position: Position;
  bond?: BondTerms | null;
}

const PositionSection = ({ position, bond }: Props) => {
  const { t } = useTranslation();
  const format = useInvestmentFormat();
  const { instrumentType: type, quantity, sellableQuantity } = position;

  return (
    <Section title={t('investments.position.title')}>
      <Card>
        <FactRow strong label={t('investments.position.value')}>
          <Amount cents={position.valueCents} />
        </FactRow>
        <FactRow label={t('investments.position.gain')}>
          <Text variant="label" tone={gainTone(gainOf(position).cents)}>
            {format.gain(position)}
          </Text>
        </FactRow>
        <Divider />
        <FactRow
          label={t('investments.position.quantity')}
          value={format.privateQuantity(type, quantity)}
        />
        {sellableQuantity !== quantity && (
          <FactRow
            label={t('investments.position.sellable')}
            value={format.privateQuantity(type, sellableQuantity)}
          />
        )}
        <FactRow
          label={t('investments.position.avgPrice')}
          value={format.price(type, position.avgPrice)}
        />
        <FactRow label={t('investments.position.cost')}>
          <Amount variant="label" cents={position.costCents} />
        </FactRow>
        {bond && (
          <FactRow label={t('investments.position.accrued')}>
            <Amount
              variant="label"
              cents={accruedInterestCents(bond, quantity, romeDay(new Date()))}
            />
          </FactRow>
        )}
      </Card>
    </Section>
  );
};

export default PositionSection;
