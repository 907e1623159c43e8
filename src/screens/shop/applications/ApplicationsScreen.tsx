import { useTranslation } from 'react-i18next';
import type { Application } from '../../../../domain/products/application';
import DocumentsArt from '../../../images/DocumentsArt';
import type { ScreenProps } from '../../../navigation/routes';
import EmptyState from '../../components/EmptyState';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import ApplicationCard from './ApplicationCard';
import { useApplications } from './useApplications';

const ApplicationsScreen = ({ navigation }: ScreenProps<'Applications'>) => {
  const { t } = useTranslation();
  const { query, open, decided } = useApplications();

  const entry = (application: Application) => (
    <ApplicationCard
      key={application.id}
      application={application}
      onPress={() => navigation.navigate('Application', { id: application.id })}
    />
  );
  const empty = (
    <EmptyState
      illustration={DocumentsArt}
      title={t('products.applications.empty.title')}
      message={t('products.applications.empty.message')}
      action={{
        label: t('products.applications.empty.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Shop' }),
      }}
    />
  );

  return (
    <Screen title={t('products.applications.title')} onRefresh={query.refetch}>
      <QueryState
        query={query}
        isEmpty={({ items }) => !items.length}
        empty={empty}
      >
        {() => (
          <>
            {open.map(entry)}
            {open.length > 0 && decided.length > 0 && (
              <Section title={t('products.applications.decided')} />
            )}
            {decided.map(entry)}
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default ApplicationsScreen;
