import { StyleSheet } from 'react-native';
import type { Article } from '../../../../domain/content/article';
import { useAppNavigation } from '../../../navigation/routes';
import { radius, useTheme } from '../../../theme';
import ListRow from '../../components/ListRow';
import Artwork from './Artwork';
import { useByline } from './useByline';

const ArticleRow = ({ article }: { article: Article }) => {
  const { largeText } = useTheme();
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={
        !largeText && <Artwork article={article} style={styles.thumbnail} />
      }
      title={article.title}
      subtitle={useByline(article)}
      onPress={() => navigation.push('Article', { article })}
    />
  );
};

export default ArticleRow;

const styles = StyleSheet.create({
  thumbnail: { width: 84, height: 64, borderRadius: radius.control },
});
