import { useNavigation } from '@react-navigation/native';
import Headset from 'lucide-react-native/icons/headset';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { depositCentsOf } from '../../../domain/content/loanBook';
import { useSignedIn } from '../../hooks/useCustomer';
import InvestmentsArt from '../../images/InvestmentsArt';
import { useListAccountsQuery } from '../../store/api/accounts';
import { useGetLoanBookQuery } from '../../store/api/content';
import { answerOnly } from '../../store/api/answerOnly';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import ListRow from '../components/ListRow';
import QueryState from '../components/QueryState';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import Section from '../components/Section';
import SkeletonRows from '../components/SkeletonRows';
import ArticleRow from './articles/ArticleRow';
import { useArticles } from './articles/useArticles';
import DepositSplitCard from './impact/DepositSplitCard';
import FundedProjects from './impact/FundedProjects';
import BranchesLink from './reach/BranchesLink';

const PROJECTS_SHOWN = 6;
const ARTICLES_SHOWN = 3;

const ImpactScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signedIn = useSignedIn();
  const accounts = useListAccountsQuery(undefined, {
    selectFromResult: answerOnly,
    skip: !signedIn,
  });
  const lending = useGetLoanBookQuery(undefined, {
    selectFromResult: answerOnly,
  });
  const projects = useArticles({ kind: 'project' }, PROJECTS_SHOWN);
  const articles = useArticles({ kind: 'article' }, ARTICLES_SHOWN);
  const depositCents = depositCentsOf(accounts.currentData?.items ?? []);
  const refresh = () =>
    Promise.all([
      signedIn && accounts.refetch(),
      lending.refetch(),
      projects.query.refetch(),
      articles.query.refetch(),
    ]);

  return (
    <Screen
      variant={signedIn ? 'tab' : 'stack'}
      title={t('content.title')}
      actions={
        <>
          <IconButton
            icon={Search}
            tone="onBand"
            label={t('content.articles.search')}
            onPress={() => navigation.navigate('Articles')}
          />
          <IconButton
            icon={MapPin}
            tone="onBand"
            label={t('content.branches.title')}
            onPress={() => navigation.navigate('Branches')}
          />
        </>
      }
      onRefresh={refresh}
    >
      <QueryState
        query={{ ...lending, refetch: refresh }}
        skeleton={<SkeletonRows count={6} />}
      >
        {({ loanBook }) =>
          loanBook ? (
            <DepositSplitCard loanBook={loanBook} depositCents={depositCents} />
          ) : (
            <EmptyState
              illustration={InvestmentsArt}
              title={t('content.split.hidden')}
              message={t('content.split.unpublished')}
            />
          )
        }
      </QueryState>
      <FundedProjects stories={projects.items} />
      {articles.items.length > 0 && (
        <Section
          title={t('content.reading')}
          action={{
            label: t('common.seeAll'),
            spokenLabel: t('content.allArticles'),
            onPress: () => navigation.navigate('Articles', { kind: 'article' }),
          }}
        >
          <RowGroup>
            {articles.items.map(article => (
              <ArticleRow key={article.id} article={article} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={t('content.talk')}>
        <RowGroup>
          <BranchesLink />
          <ListRow
            chevron
            icon={Headset}
            title={t('content.contacts.title')}
            subtitle={t('content.contacts.invitation')}
            onPress={() => navigation.navigate('Contacts')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
};

export default ImpactScreen;
