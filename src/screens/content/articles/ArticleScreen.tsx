import Share2 from 'lucide-react-native/icons/share-2';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../helper/useFormat';
import { useDevice } from '../../../native/DeviceContext';
import type { ScreenProps } from '../../../navigation/routes';
import { keepOpenedArticle } from '../../../store/openedArticles';
import { space } from '../../../theme';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import FactRow from '../../components/FactRow';
import IconButton from '../../components/IconButton';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { showToast } from '../../components/toast';
import ArticleBody from './ArticleBody';
import ArticleRow from './ArticleRow';
import Artwork from './Artwork';
import { useArticles } from './useArticles';
import { useByline } from './useByline';

const RELATED_SHOWN = 3;

const ArticleScreen = ({ route }: ScreenProps<'Article'>) => {
  const { t } = useTranslation();
  const format = useFormat();
  const device = useDevice();
  const { article } = route.params;
  const { title, summary, category, project } = article;
  const byline = useByline(article);
  const related = useArticles({ category }, RELATED_SHOWN).items.filter(
    ({ id }) => id !== article.id,
  );

  useEffect(() => keepOpenedArticle(device.vault, article), [device, article]);

  const share = () =>
    device
      .shareText(t('content.articles.shared', { title, summary }))
      .catch(() => showToast(t('common.notShared'), 'error'));

  return (
    <Screen
      title={t(`content.articles.kind.${project ? 'project' : 'article'}`)}
      offlineText={t('content.articles.offline')}
      actions={
        <IconButton
          icon={Share2}
          tone="onBand"
          label={t('common.share')}
          onPress={share}
        />
      }
    >
      <Card padded={false} gap={0}>
        <Artwork article={article} />
        <View style={styles.opening}>
          <Text variant="caption" tone="muted">
            {byline}
          </Text>
          <Text role="heading" aria-level={2} variant="headline">
            {title}
          </Text>
          <Text tone="muted">{summary}</Text>
          {project && (
            <>
              <Divider />
              <FactRow
                label={t('content.project.borrower')}
                value={project.borrower}
              />
              <FactRow
                label={t('content.project.place')}
                value={project.place}
              />
              <FactRow
                strong
                label={t('content.project.lent')}
                value={format.money(project.lentCents, { compact: true })}
              />
            </>
          )}
        </View>
      </Card>
      <ArticleBody body={article.body} />
      <Text variant="caption" tone="muted" style={styles.date}>
        {format.day(article.publishedAt)}
      </Text>
      {related.length > 0 && (
        <Section title={t('content.articles.related')}>
          <RowGroup>
            {related.map(other => (
              <ArticleRow key={other.id} article={other} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
};

export default ArticleScreen;

const styles = StyleSheet.create({
  opening: { gap: space.sm, padding: space.lg },
  date: { paddingHorizontal: space.xs, marginTop: -space.sm },
});
