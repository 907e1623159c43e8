import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { explainEnding, STAGE_NAMES } from '../../../../domain/checkout/stage';
import { repeatOf } from '../../../../domain/quickRepeat/quickRepeat';
import { useCopy } from '../../../helper/useCopy';
import { useLanguage } from '../../../i18n/useLanguage';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import QueryState from '../../components/QueryState';
import SaveQuickRepeatButton from '../quickRepeat/SaveQuickRepeatButton';
import KindFacts from './KindFacts';
import ReferenceFacts from './ReferenceFacts';
import ShareReceiptButton from './ShareReceiptButton';
import { STAGE_TONES, stageNow } from './stageNow';
import { useFollowedOperation } from './useFollowedOperation';
import { formLike, useOpenForm } from './useOpenForm';

/** What a movement offers when one of the customer's own payments made it. */
const PaymentActions = ({ operationId }: { operationId: string }) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const copy = useCopy();
  const openForm = useOpenForm();
  const query = useFollowedOperation(operationId);

  return (
    <QueryState query={query}>
      {operation => {
        const stage = stageNow(operation);
        const ending = explainEnding(operation, language);
        const repeat = stage === 'executed' && repeatOf(operation);
        return (
          <>
            {!!ending && (
              <Notice
                tone={STAGE_TONES[stage]}
                title={STAGE_NAMES[stage][language]}
                message={ending}
              />
            )}
            <Card>
              <KindFacts operation={operation} />
              <ReferenceFacts
                operation={operation}
                onCopy={() => copy(operation.reference)}
              />
            </Card>
            <ShareReceiptButton operation={operation} />
            {repeat && (
              <>
                <SaveQuickRepeatButton operation={operation} />
                <Button
                  icon={RotateCw}
                  label={t('payments.repeat')}
                  onPress={() =>
                    openForm(formLike({ ...operation, ...repeat }))
                  }
                  needsNetwork
                />
              </>
            )}
          </>
        );
      }}
    </QueryState>
  );
};

export default PaymentActions;
