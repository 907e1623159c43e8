import { STAGE_NAMES, stands } from '../../../../domain/checkout/stage';
import { KIND_RULES } from '../../../../domain/payments/kinds';
import type { Operation } from '../../../../domain/payments/operation';
import { useFormat } from '../../../helper/useFormat';
import { useLanguage } from '../../../i18n/useLanguage';
import { useAppNavigation } from '../../../navigation/routes';
import { space } from '../../../theme';
import Amount from '../../components/Amount';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { KIND_LOOKS } from './kindLooks';
import { stageNow } from './stageNow';

const TONES = {
  scheduled: { icon: 'soft', text: 'accent' },
  pending: { icon: 'soft', text: 'accent' },
  executed: { icon: 'accent', text: 'positive' },
  returned: { icon: 'neutral', text: 'warning' },
  cancelled: { icon: 'neutral', text: 'muted' },
  rejected: { icon: 'neutral', text: 'error' },
} as const;

const OperationRow = ({ operation }: { operation: Operation }) => {
  const format = useFormat();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { id, kind, executionDate } = operation;
  const stage = stageNow(operation);

  return (
    <ListRow
      icon={KIND_LOOKS[kind].icon}
      iconTone={TONES[stage].icon}
      title={operation.payee}
      titleLines={2}
      onPress={() => navigation.navigate('Outcome', { operationId: id })}
    >
      <Row wrap gap={space.sm} lineGap={0} justify="space-between">
        <Text variant="caption" tone="muted">
          {KIND_RULES[kind].title[language]}
        </Text>
        <Amount
          cents={operation.amountCents}
          tone={stands(operation) ? 'text' : 'muted'}
        />
      </Row>
      <Text variant="caption" tone={TONES[stage].text}>
        {STAGE_NAMES[stage][language]} ·{' '}
        {format.relativeDay(executionDate, 'medium')}
      </Text>
    </ListRow>
  );
};

export default OperationRow;
