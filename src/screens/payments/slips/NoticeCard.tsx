import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { romeDay } from '../../../../domain/calendar/days';
import type { NoticeLookup } from '../../../../domain/slips/api';
import { useAnnouncement } from '../../../helper/accessibility';
import { useFormat } from '../../../helper/useFormat';
import { space } from '../../../theme';
import Amount from '../../components/Amount';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import SkeletonRows from '../../components/SkeletonRows';
import Text from '../../components/Text';

/** What the creditor says about the codes on the form. */
const NoticeCard = ({ answer }: { answer?: NoticeLookup }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isDue = answer?.status === 'due';
  useAnnouncement(isDue ? answer.notice?.payee : undefined);

  if (!answer) return <SkeletonRows count={1} />;
  if (!answer.notice) return null;

  const { payee, reason, dueDate, amountCents } = answer.notice;
  const isLate = !!dueDate && dueDate < romeDay(new Date());
  return (
    <RowGroup>
      <ListRow
        icon={ReceiptText}
        iconTone={isDue ? 'accent' : 'neutral'}
        title={payee}
        subtitle={reason ?? undefined}
      >
        <Row wrap gap={space.xs} justify="space-between">
          <Text variant="caption" tone={isLate ? 'warning' : 'text'}>
            {dueDate &&
              t('slips.dueBy', { day: format.day(dueDate, 'medium') })}
          </Text>
          {amountCents !== null && <Amount cents={amountCents} alwaysShown />}
        </Row>
      </ListRow>
    </RowGroup>
  );
};

export default NoticeCard;
