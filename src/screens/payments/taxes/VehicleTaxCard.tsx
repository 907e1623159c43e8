import { useTranslation } from 'react-i18next';
import {
  totalDueCents,
  type VehicleTaxDue,
} from '../../../../domain/taxes/vehicleTax';
import { useAnnouncement } from '../../../helper/accessibility';
import { useFormat } from '../../../helper/useFormat';
import Balance from '../../components/Balance';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import FactRow from '../../components/FactRow';
import Notice from '../../components/Notice';
import NumberPlate from './NumberPlate';

const VehicleTaxCard = ({
  plate,
  due,
}: {
  plate: string;
  due: VehicleTaxDue;
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const totalCents = totalDueCents(due);
  useAnnouncement(`${t('common.total')} ${format.spokenMoney(totalCents)}`);

  return (
    <Card>
      <NumberPlate plate={plate} />
      <Balance cents={totalCents} align="center" alwaysShown />
      <Divider />
      <FactRow label={t('taxes.vehicle.region')} value={due.region} />
      <FactRow
        label={t('taxes.vehicle.period')}
        value={`${format.day(due.periodStart, 'medium')} – ${format.day(due.periodEnd, 'medium')}`}
      />
      <FactRow
        label={t('taxes.vehicle.dueDate')}
        value={format.day(due.dueDate)}
      />
      {totalCents > due.taxCents && (
        <>
          <FactRow
            label={t('taxes.vehicle.tax')}
            value={format.money(due.taxCents)}
          />
          <FactRow
            label={t('taxes.vehicle.penalty')}
            value={format.money(due.penaltyCents)}
          />
          <FactRow
            label={t('taxes.vehicle.interest')}
            value={format.money(due.interestCents)}
          />
          <Notice tone="warning" message={t('taxes.vehicle.late')} />
        </>
      )}
    </Card>
  );
};

export default VehicleTaxCard;
