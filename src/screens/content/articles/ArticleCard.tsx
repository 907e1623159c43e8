import HandCoins from 'lucide-react-native/icons/hand-coins';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Article } from '../../../../domain/content/article';
import { useFormat } from '../../../helper/useFormat';
import { useAppNavigation } from '../../../navigation/routes';
import { space } from '../../../theme';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Artwork from './Artwork';
import { useByline } from './useByline';

interface Props {
  article: Article;
  /** Leaves out the summary and the project's facts. */
  brief?: boolean;
  style?: StyleProp<ViewStyle>;
}

const ArticleCard = ({ article, brief, style }: Props) => {
  const format = useFormat();
  const navigation = useAppNavigation();
  const byline = useByline(article);
  const { project } = article;

  return (
    <Card
      padded={false}
      gap={0}
      style={style}
      onPress={() => navigation.push('Article', { article })}
    >
      <Artwork article={article} />
      <View style={styles.words}>
        <Text variant="caption" tone="muted">
          {byline}
        </Text>
        <Text variant={brief ? 'strong' : 'heading'}>{article.title}</Text>
        {!brief && (
          <Text variant="small" tone="muted">
            {article.summary}
          </Text>
        )}
        {!brief && project && (
          <Row wrap gap={space.sm} style={styles.facts}>
            <Badge
              icon={HandCoins}
              label={format.money(project.lentCents, { compact: true })}
            />
            <Badge icon={MapPin} tone="neutral" label={project.place} />
          </Row>
        )}
      </View>
    </Card>
  );
};

export default ArticleCard;

const styles = StyleSheet.create({
  words: { gap: space.xs, padding: space.lg, paddingTop: space.md },
  facts: { marginTop: space.sm },
});
