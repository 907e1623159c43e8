import { useTranslation } from 'react-i18next';
import type { Application } from '../../../../domain/products/application';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetApplicationQuery } from '../../../store/api/products';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import DocumentList from '../../signatures/DocumentList';
import SignButton from '../../signatures/SignButton';
import ApplicationCard from './ApplicationCard';
import ApprovedProduct from './ApprovedProduct';
import DiscardButton from './DiscardButton';
import ReviewProgress from './ReviewProgress';
import TermsSection from './TermsSection';
import { useApplications } from './useApplications';

const ApplicationScreen = ({
  route: { params },
  navigation,
}: ScreenProps<'Application'>) => {
  const { t } = useTranslation();
  const query = useGetApplicationQuery({ params });
  const list = useApplications().query;
  const unsigned = query.data?.signature ? undefined : query.data;

  const changeTerms = (application: Application) =>
    navigation.popTo('ProductForm', {
      product: application.product,
      saved: application.params,
    });

  const footer = unsigned?.outdated ? (
    <Button
      label={t('products.application.seeNewTerms')}
      onPress={() => changeTerms(unsigned)}
    />
  ) : (
    unsigned && (
      <SignButton
        subject={unsigned}
        label={t('products.application.sign')}
        onPress={() => navigation.navigate('SignApplication', params)}
      />
    )
  );

  return (
    <Screen
      title={t('products.application.title')}
      actions={unsigned && <DiscardButton application={unsigned} />}
      footer={footer}
      onRefresh={() => Promise.all([query.refetch(), list.refetch()])}
    >
      <QueryState query={query}>
        {application => (
          <>
            <ApplicationCard application={application}>
              <ReviewProgress application={application} />
            </ApplicationCard>
            {application.outdated && (
              <Notice tone="warning" message={t('errors.offerChanged')} />
            )}
            {application.status === 'approved' && (
              <ApprovedProduct application={application} />
            )}
            <DocumentList subject={application} closed={application.outdated} />
            <TermsSection
              application={application}
              onChange={unsigned && (() => changeTerms(unsigned))}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default ApplicationScreen;
