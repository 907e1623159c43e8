import { useTranslation } from 'react-i18next';
import type { ApplicationStatus } from '../../../../domain/products/application';
import Badge from '../../components/Badge';

const TONES = {
  draft: 'neutral',
  awaitingSignature: 'warning',
  signed: 'info',
  underReview: 'info',
  approved: 'positive',
  rejected: 'error',
} as const;

const StatusBadge = ({ status }: { status: ApplicationStatus }) => {
  const { t } = useTranslation();
  return (
    <Badge label={t(`products.statuses.${status}`)} tone={TONES[status]} />
  );
};

export default StatusBadge;
