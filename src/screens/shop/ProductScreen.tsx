import { useTranslation } from 'react-i18next';
import { PRODUCT_RULES } from '../../../domain/products/products';
import { useLanguage } from '../../i18n/useLanguage';
import type { ScreenProps } from '../../navigation/routes';
import { useGetOffersQuery } from '../../store/api/products';
import Button from '../components/Button';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import { useApplications } from './applications/useApplications';
import NothingOnSale from './NothingOnSale';
import ProductStory from './ProductStory';

const ProductScreen = ({ route, navigation }: ScreenProps<'Product'>) => {
  const { product } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const offers = useGetOffersQuery();
  const conditions = offers.data?.[product];
  const unsigned = useApplications().open.find(
    each => each.product === product && !each.signature,
  );

  const footer = unsigned ? (
    <Button
      label={t('products.resume')}
      onPress={() => navigation.navigate('Application', { id: unsigned.id })}
    />
  ) : (
    <Button
      label={t(`products.${product}.start`)}
      onPress={() => navigation.navigate('ProductForm', { product })}
    />
  );

  return (
    <Screen
      title={PRODUCT_RULES[product].name[language]}
      footer={conditions && footer}
    >
      <QueryState query={offers}>
        {() =>
          conditions ? (
            <ProductStory product={product} conditions={conditions} />
          ) : (
            <NothingOnSale />
          )
        }
      </QueryState>
    </Screen>
  );
};

export default ProductScreen;
