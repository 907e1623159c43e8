import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import { PRODUCTS } from '../../../domain/products/products';
import { useGetOffersQuery } from '../../store/api/products';
import { answerOnly } from '../../store/api/answerOnly';
import Card from '../components/Card';
import IconButton from '../components/IconButton';
import ListRow from '../components/ListRow';
import QueryState from '../components/QueryState';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import Skeleton from '../components/Skeleton';
import CatalogueLink from '../investments/catalogue/CatalogueLink';
import { useApplications } from './applications/useApplications';
import NothingOnSale from './NothingOnSale';
import OfferCard from './OfferCard';

const SKELETON = PRODUCTS.map(product => (
  <Card key={product}>
    <Skeleton height={130} />
    <Skeleton width="45%" />
    <Skeleton width="80%" />
  </Card>
));

const ShopScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offers = useGetOffersQuery(undefined, { selectFromResult: answerOnly });
  const { query, open, decided } = useApplications();
  const showApplications = () => navigation.navigate('Applications');
  const hasApplications = open.length + decided.length > 0;

  return (
    <Screen
      variant="tab"
      title={t('products.title')}
      actions={
        !hasApplications && (
          <IconButton
            icon={FolderOpen}
            label={t('products.applications.title')}
            tone="onBand"
            onPress={showApplications}
          />
        )
      }
      onRefresh={() => Promise.all([offers.refetch(), query.refetch()])}
    >
      {hasApplications && (
        <RowGroup>
          <ListRow
            icon={FolderOpen}
            title={t('products.applications.title')}
            subtitle={
              open.length
                ? t('products.applications.inProgress', { count: open.length })
                : t('products.applications.allDecided')
            }
            chevron
            onPress={showApplications}
          />
        </RowGroup>
      )}
      <QueryState
        query={offers}
        skeleton={SKELETON}
        isEmpty={onSale => !Object.keys(onSale).length}
        empty={<NothingOnSale />}
      >
        {onSale =>
          PRODUCTS.map(product => {
            const conditions = onSale[product];
            return (
              conditions && (
                <OfferCard
                  key={product}
                  product={product}
                  conditions={conditions}
                  onPress={() => navigation.navigate('Product', { product })}
                />
              )
            );
          })
        }
      </QueryState>
      <RowGroup>
        <CatalogueLink />
      </RowGroup>
    </Screen>
  );
};

export default ShopScreen;
