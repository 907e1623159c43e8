import { useMemo } from 'react';
import { useListPricesQuery } from '../../../store/api/investments';
import Skeleton from '../../components/Skeleton';
import TrendChart from '../TrendChart';

const HEIGHT = 72;

const Sparkline = ({ isin }: { isin: string }) => {
  const { currentData, isFetching } = useListPricesQuery({
    params: { isin },
    query: { range: '1y' },
  });
  const values = useMemo(
    () => currentData?.items.map(({ price }) => Number(price)),
    [currentData],
  );
  if (!values) return isFetching && <Skeleton height={HEIGHT} />;
  return values.length > 1 && <TrendChart values={values} height={HEIGHT} />;
};

export default Sparkline;
