import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Offers, Product } from '../../../domain/products/products';
import { space } from '../../theme';
import Card from '../components/Card';
import Facts from '../components/Facts';
import ListRow from '../components/ListRow';
import Notice from '../components/Notice';
import RowGroup from '../components/RowGroup';
import Section from '../components/Section';
import Text from '../components/Text';
import { BENEFITS, PRODUCT_LOOKS } from './productLooks';
import { useOfferWords } from './useOfferWords';

interface Props {
  product: Product;
  conditions: NonNullable<Offers[Product]>;
}

const ProductStory = ({ product, conditions }: Props) => {
  const { t } = useTranslation();
  const { facts } = useOfferWords(product, conditions);
  const { Art, benefits } = PRODUCT_LOOKS[product];

  return (
    <>
      <Card padded={false} gap={0}>
        <Art />
        <View style={styles.words}>
          <Text variant="figure">{t(`products.${product}.tagline`)}</Text>
          <Text tone="muted">{t(`products.${product}.pitch`)}</Text>
        </View>
      </Card>
      <RowGroup>
        {BENEFITS.map(benefit => (
          <ListRow
            key={benefit}
            icon={benefits[benefit]}
            iconTone="soft"
            title={t(`products.${product}.${benefit}.title`)}
            subtitle={t(`products.${product}.${benefit}.detail`)}
          />
        ))}
      </RowGroup>
      <Section title={t(`products.${product}.conditions`)}>
        <Card>
          <Facts facts={facts} />
        </Card>
      </Section>
      <Notice
        icon={Signature}
        title={t('products.how.title')}
        message={t('products.how.message')}
      />
      <Text variant="caption" tone="muted">
        {t('products.advertisement')}
      </Text>
    </>
  );
};

export default ProductStory;

const styles = StyleSheet.create({
  words: { gap: space.sm, padding: space.lg },
});
