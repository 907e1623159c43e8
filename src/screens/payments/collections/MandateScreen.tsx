import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/routes';
import {
  useGetMandateQuery,
  useRevokeMandateMutation,
} from '../../../store/api/collections';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import DebitList from './DebitList';
import FinalStepButton from './FinalStepButton';
import MandateCard from './MandateCard';

const MandateScreen = ({ route }: ScreenProps<'Mandate'>) => {
  const { t } = useTranslation();
  const input = { params: { id: route.params.mandateId } };
  const query = useGetMandateQuery(input);
  const [revoke] = useRevokeMandateMutation();

  return (
    <Screen
      title={t('collections.mandates.title')}
      onRefresh={query.refetch}
      footer={
        query.data?.status === 'active' && (
          <FinalStepButton
            step="revoke"
            creditor={query.data.creditor}
            perform={() => revoke(input)}
          />
        )
      }
    >
      <QueryState query={query}>
        {mandate => (
          <>
            <MandateCard mandate={mandate} />
            <DebitList debits={mandate.debits} />
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default MandateScreen;
