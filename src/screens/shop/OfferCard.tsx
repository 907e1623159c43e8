import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  PRODUCT_RULES,
  type Offers,
  type Product,
} from '../../../domain/products/products';
import { useLanguage } from '../../i18n/useLanguage';
import { space, useTheme } from '../../theme';
import Card from '../components/Card';
import Row from '../components/Row';
import Text from '../components/Text';
import { PRODUCT_LOOKS } from './productLooks';
import { useOfferWords } from './useOfferWords';

interface Props {
  product: Product;
  conditions: NonNullable<Offers[Product]>;
  onPress(): void;
}

const OfferCard = ({ product, conditions, onPress }: Props) => {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const language = useLanguage();
  const { highlight } = useOfferWords(product, conditions);
  const { Art } = PRODUCT_LOOKS[product];

  return (
    <Card padded={false} gap={0} onPress={onPress}>
      <Art />
      <View style={styles.words}>
        <Text variant="title">{PRODUCT_RULES[product].name[language]}</Text>
        <Text variant="small" tone="muted">
          {t(`products.${product}.tagline`)}
        </Text>
        <Row style={styles.foot}>
          <Text variant="strong" tone="accent" style={styles.highlight}>
            {highlight}
          </Text>
          <ArrowRight size={20} color={colours.accent} />
        </Row>
      </View>
    </Card>
  );
};

export default OfferCard;

const styles = StyleSheet.create({
  words: { gap: 2, padding: space.lg, paddingTop: space.md },
  foot: { marginTop: space.sm },
  highlight: { flex: 1 },
});
