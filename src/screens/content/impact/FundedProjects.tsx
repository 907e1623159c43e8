import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Article } from '../../../../domain/content/article';
import { space } from '../../../theme';
import Section from '../../components/Section';
import ArticleCard from '../articles/ArticleCard';

const FundedProjects = ({
  stories: [latest, ...earlier],
}: {
  stories: Article[];
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!latest) return null;

  return (
    <Section
      title={t('content.projects')}
      action={{
        label: t('common.seeAll'),
        spokenLabel: t('content.allProjects'),
        onPress: () => navigation.navigate('Articles', { kind: 'project' }),
      }}
    >
      <ArticleCard article={latest} />
      {earlier.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.cards}
        >
          {earlier.map(story => (
            <ArticleCard
              key={story.id}
              brief
              article={story}
              style={styles.card}
            />
          ))}
        </ScrollView>
      )}
    </Section>
  );
};

export default FundedProjects;

// The strip runs to the screen's edges, and leaves room for its cards' shadows.
const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.lg, marginVertical: -space.sm },
  cards: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  card: { width: 268 },
});
