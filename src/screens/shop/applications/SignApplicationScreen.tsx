import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/routes';
import {
  useChallengeApplicationMutation,
  useGetApplicationQuery,
  useSignApplicationMutation,
} from '../../../store/api/products';
import LoadingScreen from '../../components/LoadingScreen';
import TileHeading from '../../components/TileHeading';
import SigningScreen from '../../signatures/SigningScreen';
import ApplicationSent from './ApplicationSent';
import { useApplicationHeading } from './useApplicationHeading';

const SignApplicationScreen = ({
  route: { params },
}: ScreenProps<'SignApplication'>) => {
  const { t } = useTranslation();
  const headingOf = useApplicationHeading();
  const query = useGetApplicationQuery({ params });
  const [challenge] = useChallengeApplicationMutation();
  const [sign] = useSignApplicationMutation();
  const application = query.data;
  const title = t('products.application.sign');

  return application ? (
    <SigningScreen
      subject={application}
      title={title}
      summary={<TileHeading {...headingOf(application)} />}
      requestChallenge={() => challenge({ params }).unwrap()}
      confirm={body => sign({ params, body }).unwrap()}
      refetch={query.refetch}
      renderResult={signed => <ApplicationSent application={signed} />}
    />
  ) : (
    <LoadingScreen title={title} query={query} />
  );
};

export default SignApplicationScreen;
