import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { romeDay } from '../../../../domain/calendar/days';
import type { NoticeLookup } from '../../../../domain/slips/api';
import { NOTICE_REFUSALS } from '../../../../domain/slips/notice';
import { useAnnouncement } from '../../../helper/accessibility';
import { useErrorText } from '../../../helper/useErrorText';
import { useFormat } from '../../../helper/useFormat';
import { space } from '../../../theme';
import Amount from '../../components/Amount';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import SkeletonRows from '../../components/SkeletonRows';
import Text from '../../components/Text';

interface Props {
  answer?: NoticeLookup;
  error?: unknown;
  askAgain?(): void;
  printedCents: number;
}

/** What the creditor says about the codes on the form. */
const NoticeAnswer = ({ answer, error, askAgain, printedCents }: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  useAnnouncement(answer?.status === 'due' ? answer.notice?.payee : undefined);

  if (error && askAgain) {
    return (
      <Notice
        tone="error"
        message={errorText(error)}
        action={{
          label: t('common.retry'),
          onPress: askAgain,
          needsNetwork: true,
        }}
      />
    );
  }
  if (!answer) return <SkeletonRows count={1} />;

  const { status, notice } = answer;
  const dueCents = notice?.amountCents ?? printedCents;
  const isLate = !!notice?.dueDate && notice.dueDate < romeDay(new Date());

  return (
    <>
      {notice && (
        <RowGroup>
          <ListRow
            icon={ReceiptText}
            iconTone={status === 'due' ? 'accent' : 'neutral'}
            title={notice.payee}
            subtitle={notice.reason ?? undefined}
          >
            <Row wrap gap={space.xs} justify="space-between">
              <Text variant="caption" tone={isLate ? 'warning' : 'text'}>
                {notice.dueDate &&
                  t('slips.dueBy', {
                    day: format.day(notice.dueDate, 'medium'),
                  })}
              </Text>
              {notice.amountCents !== null && (
                <Amount cents={notice.amountCents} alwaysShown />
              )}
            </Row>
          </ListRow>
        </RowGroup>
      )}
      {status !== 'due' && (
        <Notice
          tone={status === 'unknown' ? 'error' : 'warning'}
          title={t(`slips.status.${status}`)}
          message={errorText(NOTICE_REFUSALS[status])}
        />
      )}
      {status === 'due' && printedCents > 0 && printedCents !== dueCents && (
        <Notice
          tone="warning"
          title={t('slips.changed.title')}
          message={t('slips.changed.message', {
            printed: format.money(printedCents),
            due: format.money(dueCents),
          })}
        />
      )}
    </>
  );
};

export default NoticeAnswer;
