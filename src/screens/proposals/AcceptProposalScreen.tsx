import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import {
  useAcceptProposalMutation,
  useChallengeProposalMutation,
  useGetProposalQuery,
} from '../../store/api/proposals';
import Button from '../components/Button';
import Card from '../components/Card';
import LoadingScreen from '../components/LoadingScreen';
import ResultScreen from '../components/ResultScreen';
import Text from '../components/Text';
import TileHeading from '../components/TileHeading';
import DocumentList from '../signatures/DocumentList';
import SigningScreen from '../signatures/SigningScreen';

const AcceptProposalScreen = ({
  route: { params },
  navigation,
}: ScreenProps<'AcceptProposal'>) => {
  const { t } = useTranslation();
  const query = useGetProposalQuery({ params });
  const [challenge] = useChallengeProposalMutation();
  const [accept] = useAcceptProposalMutation();
  const title = t('proposals.signTitle');

  if (!query.data) return <LoadingScreen title={title} query={query} />;
  const summary = (
    <TileHeading
      icon={FilePenLine}
      title={t('proposals.kind')}
      subtitle={query.data.adviserName}
    />
  );

  return (
    <SigningScreen
      subject={query.data}
      title={title}
      summary={summary}
      requestChallenge={() => challenge({ params }).unwrap()}
      confirm={body => accept({ params, body }).unwrap()}
      refetch={query.refetch}
      renderResult={signed => (
        <ResultScreen
          status="success"
          title={t('proposals.accepted')}
          footer={
            <Button label={t('common.done')} onPress={navigation.goBack} />
          }
        >
          <Card>
            {summary}
            <Text variant="small" tone="muted">
              {t('proposals.notes.accepted')}
            </Text>
          </Card>
          <DocumentList subject={signed} />
        </ResultScreen>
      )}
    />
  );
};

export default AcceptProposalScreen;
