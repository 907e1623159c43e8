import { useTranslation } from 'react-i18next';
import type { Estimate } from '../../../../domain/investments/estimate';
import { isBond } from '../../../../domain/investments/instrument';
import Amount from '../../components/Amount';
import FactRow from '../../components/FactRow';
import { useInvestmentFormat } from '../useInvestmentFormat';

interface Props {
  figures: Estimate;
  /** The figures are the fill's, and no longer an estimate. */
  final?: boolean;
}

const OrderFigures = ({ figures, final }: Props) => {
  const { t } = useTranslation();
  const format = useInvestmentFormat();
  const { instrumentType: type, side } = figures;

  const moneyRow = (label: string, cents: number) => (
    <FactRow label={label}>
      <Amount alwaysShown variant="label" cents={cents} />
    </FactRow>
  );

  return (
    <>
      <FactRow
        label={t('investments.position.quantity')}
        value={format.quantity(type, figures.quantity)}
      />
      <FactRow
        label={t(`investments.figures.${final ? 'fillPrice' : 'lastPrice'}`)}
        value={format.price(type, figures.price)}
      />
      {moneyRow(t('investments.position.value'), figures.valueCents)}
      {isBond(type) &&
        moneyRow(t('investments.figures.accrued'), figures.accruedCents)}
      {moneyRow(
        t('common.fee'),
        side === 'buy' ? figures.feeCents : -figures.feeCents,
      )}
      <FactRow
        strong
        label={t(
          `investments.figures.${final ? 'final' : 'estimated'}.${side}`,
        )}
      >
        <Amount alwaysShown cents={figures.totalCents} />
      </FactRow>
    </>
  );
};

export default OrderFigures;
