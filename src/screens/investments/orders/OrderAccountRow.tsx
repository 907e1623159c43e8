import { useTranslation } from 'react-i18next';
import type { Order } from '../../../../domain/investments/order';
import { useListAccountsQuery } from '../../../store/api/accounts';
import { useAccountName } from '../../accounts/useAccountName';
import FactRow from '../../components/FactRow';

const OrderAccountRow = ({ order }: { order: Order }) => {
  const { t } = useTranslation();
  const nameOf = useAccountName();
  const account = useListAccountsQuery().data?.items.find(
    ({ id }) => id === order.accountId,
  );
  return (
    account && (
      <FactRow
        label={t(`investments.account.${order.side}`)}
        value={nameOf(account)}
      />
    )
  );
};

export default OrderAccountRow;
