import { useTranslation } from 'react-i18next';
import type { Application } from '../../../../domain/products/application';
import { useFormat } from '../../../helper/useFormat';
import Divider from '../../components/Divider';
import Notice from '../../components/Notice';
import Timeline from '../../components/Timeline';

const ReviewProgress = ({ application }: { application: Application }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { product, status, signedAt, decidedAt, decisionNote } = application;
  const rejected = status === 'rejected';
  if (!signedAt) return null;

  return (
    <>
      <Divider />
      <Timeline
        steps={[
          {
            label: t('products.progress.signed'),
            detail: format.moment(signedAt),
            state: 'done',
          },
          {
            label: t('products.progress.review'),
            state: decidedAt ? 'done' : 'current',
          },
          {
            label: t('products.progress.decision'),
            detail: decidedAt ? format.moment(decidedAt) : undefined,
            state: rejected ? 'failed' : decidedAt ? 'done' : 'todo',
          },
        ]}
      />
      {!!decisionNote && (
        <Notice
          tone="neutral"
          title={t('products.progress.note')}
          message={decisionNote}
        />
      )}
      {rejected && <Notice message={t('products.progress.nothingOwed')} />}
      {product === 'timeDeposit' && !decidedAt && (
        <Notice message={t('products.progress.held')} />
      )}
    </>
  );
};

export default ReviewProgress;
