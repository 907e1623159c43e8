import Repeat from 'lucide-react-native/icons/repeat-2';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { QuickRepeat } from '../../../../domain/quickRepeat/quickRepeat';
import { useAppNavigation } from '../../../navigation/routes';
import { useListQuickRepeatsQuery } from '../../../store/api/quickRepeat';
import { answerOnly } from '../../../store/api/answerOnly';
import { makeStyles, space } from '../../../theme';
import Amount from '../../components/Amount';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Section from '../../components/Section';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import { KIND_LOOKS } from '../checkout/kindLooks';
import { formLike, useOpenForm } from '../checkout/useOpenForm';

const CARD_HEIGHT = 56;

const QuickRepeatStrip = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const openForm = useOpenForm();
  const { data, error } = useListQuickRepeatsQuery(undefined, {
    selectFromResult: answerOnly,
  });
  // Home already says why the bank cannot be reached.
  if (!data && error) return null;

  const cardOf = (item: QuickRepeat) => (
    <Card
      key={item.id}
      gap={10}
      onPress={() => openForm(formLike(item))}
      needsNetwork
      style={styles.card}
    >
      <IconTile icon={KIND_LOOKS[item.kind].icon} />
      <View style={styles.words}>
        <Text variant="label" numberOfLines={1} style={styles.label}>
          {item.label}
        </Text>
        <Amount cents={item.amountCents} variant="caption" tone="muted" />
      </View>
    </Card>
  );

  return (
    <Section
      title={t('quickRepeat.title')}
      action={{
        label: t('quickRepeat.all'),
        spokenLabel: t('quickRepeat.allSpoken'),
        onPress: () => navigation.navigate('QuickRepeats'),
      }}
    >
      {!data && <Skeleton height={CARD_HEIGHT} />}
      {data?.items.length === 0 && (
        <Card gap={10} style={styles.card}>
          <IconTile icon={Repeat} tone="soft" />
          <Text variant="caption" tone="muted" style={styles.hint}>
            {t('quickRepeat.emptyHint')}
          </Text>
        </Card>
      )}
      {!!data?.items.length && (
        <ScrollView
          horizontal
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.cards}
        >
          {data.items.map(cardOf)}
        </ScrollView>
      )}
    </Section>
  );
};

export default QuickRepeatStrip;

const useStyles = makeStyles(({ largeText }) => ({
  // The strip runs to the screen's edges, and leaves room for the cards' shadows.
  strip: { marginHorizontal: -space.lg, marginVertical: -space.md },
  cards: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  card: {
    minHeight: CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingRight: 14,
  },
  words: { alignItems: 'flex-start' },
  label: { maxWidth: largeText ? 240 : 150 },
  hint: { flex: 1 },
}));
