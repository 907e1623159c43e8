import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { QUANTITY_PLACES } from '../../../../domain/investments/decimal';
import {
  isBond,
  type Instrument,
} from '../../../../domain/investments/instrument';
import type { OrderSide } from '../../../../domain/investments/order';
import { space } from '../../../theme';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import { useInvestmentFormat } from '../useInvestmentFormat';

const USUAL_NOMINALS = [1000, 2000, 5000];
const USUAL_SHARES = ['5', '10', '20'];
const USUAL_FUND_EUROS = [100, 250, 500];

interface Props {
  instrument: Instrument;
  side: OrderSide;
  sellableQuantity: string;
  value: string | undefined;
  onChange(quantity: string): void;
}

const QuantityShortcuts = ({
  instrument,
  side,
  sellableQuantity,
  value,
  onChange,
}: Props) => {
  const { t } = useTranslation();
  const format = useInvestmentFormat();
  const { instrumentType: type, lastPrice } = instrument;
  const inEuros = (euros: number) =>
    format.money(euros * 100, { compact: true });

  function shortcuts() {
    if (side === 'sell')
      return [
        { label: t('investments.form.sellAll'), quantity: sellableQuantity },
      ];
    if (isBond(type))
      return USUAL_NOMINALS.map(euros => ({
        label: inEuros(euros),
        quantity: String(euros),
      }));
    if (type === 'bankShare')
      return USUAL_SHARES.map(quantity => ({
        label: format.quantity(type, quantity),
        quantity,
      }));
    return USUAL_FUND_EUROS.map(euros => ({
      label: inEuros(euros),
      quantity: Big(euros).div(lastPrice).round(QUANTITY_PLACES).toFixed(),
    }));
  }

  return (
    <Row wrap gap={space.sm} lineGap={0}>
      {shortcuts().map(({ label, quantity }) => (
        <Chip
          key={label}
          label={label}
          selected={quantity === value}
          onPress={() => onChange(quantity)}
        />
      ))}
    </Row>
  );
};

export default QuantityShortcuts;
