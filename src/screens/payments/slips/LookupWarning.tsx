import { useTranslation } from 'react-i18next';
import type { NoticeLookup } from '../../../../domain/slips/api';
import { NOTICE_REFUSALS } from '../../../../domain/slips/notice';
import { useErrorText } from '../../../helper/useErrorText';
import { useFormat } from '../../../helper/useFormat';
import Notice from '../../components/Notice';

interface Props {
  answer?: NoticeLookup;
  error?: unknown;
  askAgain?(): void;
  printedCents: number;
}

/** Says why a notice cannot be paid, or not for the amount on its paper. */
const LookupWarning = ({ answer, error, askAgain, printedCents }: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();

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
  if (answer && answer.status !== 'due') {
    return (
      <Notice
        tone={answer.status === 'unknown' ? 'error' : 'warning'}
        title={t(`slips.status.${answer.status}`)}
        message={errorText(NOTICE_REFUSALS[answer.status])}
      />
    );
  }

  const dueCents = answer?.notice?.amountCents;
  if (!dueCents || !printedCents || printedCents === dueCents) return null;
  return (
    <Notice
      tone="warning"
      title={t('slips.changed.title')}
      message={t('slips.changed.message', {
        printed: format.money(printedCents),
        due: format.money(dueCents),
      })}
    />
  );
};

export default LookupWarning;
