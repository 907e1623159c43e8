import Headset from 'lucide-react-native/icons/headset';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/useLanguage';
import { useListContactsQuery } from '../../../store/api/content';
import IntroCard from '../../components/IntroCard';
import QueryState from '../../components/QueryState';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import BranchesLink from './BranchesLink';
import ContactRow from './ContactRow';

const ContactsScreen = () => {
  const { t } = useTranslation();
  const query = useListContactsQuery({ query: { language: useLanguage() } });

  return (
    <Screen title={t('content.contacts.title')} onRefresh={query.refetch}>
      <IntroCard
        icon={Headset}
        title={t('content.contacts.heading')}
        message={t('content.contacts.safety')}
      />
      <QueryState query={query} isEmpty={({ items }) => items.length === 0}>
        {({ items }) => (
          <RowGroup>
            {items.map((contact, index) => (
              <ContactRow key={index} contact={contact} />
            ))}
          </RowGroup>
        )}
      </QueryState>
      <RowGroup>
        <BranchesLink />
      </RowGroup>
    </Screen>
  );
};

export default ContactsScreen;
