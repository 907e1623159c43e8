import { useTranslation } from 'react-i18next';
import { formatMobileNumber } from '../../../../domain/identifiers/mobileNumber';
import type { RecentNumber } from '../../../../domain/topUps/api';
import { useCustomer } from '../../../hooks/useCustomer';
import { space } from '../../../theme';
import Chip from '../../components/Chip';
import Row from '../../components/Row';

interface Props {
  recents: RecentNumber[];
  chosen: string | undefined;
  onChoose(phone: string): void;
}

const NumberChips = ({ recents, chosen, onChoose }: Props) => {
  const { t } = useTranslation();
  const own = useCustomer().phone;
  const labels = new Map<string, string>([[own, t('topUps.myNumber')]]);
  for (const { phone, name } of recents)
    labels.set(phone, name ?? labels.get(phone) ?? formatMobileNumber(phone));

  return (
    <Row wrap gap={space.sm} lineGap={0}>
      {[...labels].map(([phone, label]) => (
        <Chip
          key={phone}
          label={label}
          selected={phone === chosen}
          onPress={() => onChoose(phone)}
        />
      ))}
    </Row>
  );
};

export default NumberChips;
