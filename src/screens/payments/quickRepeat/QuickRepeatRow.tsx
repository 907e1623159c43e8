import { useTranslation } from 'react-i18next';
import { KIND_RULES } from '../../../../domain/payments/kinds';
import type { QuickRepeat } from '../../../../domain/quickRepeat/quickRepeat';
import { useFormat } from '../../../helper/useFormat';
import { useLanguage } from '../../../i18n/useLanguage';
import { space } from '../../../theme';
import Amount from '../../components/Amount';
import ListRow, { type ListRowProps } from '../../components/ListRow';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { KIND_LOOKS } from '../checkout/kindLooks';

type Props = { item: QuickRepeat } & Omit<ListRowProps, 'title'>;

const QuickRepeatRow = ({ item, ...row }: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const { kind, label, payee } = item;
  return (
    <ListRow
      {...row}
      icon={KIND_LOOKS[kind].icon}
      title={label}
      titleLines={2}
      subtitle={payee === label ? KIND_RULES[kind].title[language] : payee}
    >
      <Row wrap gap={space.sm} lineGap={0}>
        <Amount cents={item.amountCents} variant="label" />
        <Text variant="caption" tone="muted">
          {t('quickRepeat.uses', {
            count: item.useCount,
            day: format.relativeDay(item.lastUsedAt),
          })}
        </Text>
      </Row>
    </ListRow>
  );
};

export default QuickRepeatRow;
