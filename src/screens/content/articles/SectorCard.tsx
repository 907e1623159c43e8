import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ArticleCategory } from '../../../../domain/content/article';
import { useFormat } from '../../../helper/useFormat';
import { useGetLoanBookQuery } from '../../../store/api/content';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { CATEGORY_LOOKS } from '../categoryLooks';

/** What the bank lends to a category, if it is one of the sectors. */
const SectorCard = ({ category }: { category: ArticleCategory }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const lending = useGetLoanBookQuery().data?.loanBook?.sectors.find(
    ({ sector }) => sector === category,
  );
  if (!lending) return null;
  const { sector, lentCents, loanCount } = lending;

  return (
    <Card tone="tint">
      <Row>
        <IconTile {...CATEGORY_LOOKS[sector]} size={48} />
        <View accessible style={styles.figures}>
          <Text variant="figure">
            {format.money(lentCents, { compact: true })}
          </Text>
          <Text variant="small" tone="onTint">
            {t('content.loans', {
              count: loanCount,
              loans: format.decimal(String(loanCount)),
            })}
          </Text>
        </View>
      </Row>
      <Text variant="small">{t(`content.sectorNotes.${sector}`)}</Text>
    </Card>
  );
};

export default SectorCard;

const styles = StyleSheet.create({ figures: { flex: 1 } });
