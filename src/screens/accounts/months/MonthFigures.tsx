import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Equal from 'lucide-react-native/icons/equal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATEGORY_NAMES } from '../../../../domain/accounts/categories';
import type { MonthSummary } from '../../../../domain/accounts/months';
import {
  DIRECTIONS,
  type MovementFilter,
} from '../../../../domain/accounts/movementFilter';
import { useFormat } from '../../../helper/useFormat';
import { useLanguage } from '../../../i18n/useLanguage';
import CalendarArt from '../../../images/CalendarArt';
import { makeStyles } from '../../../theme';
import Amount from '../../components/Amount';
import EmptyState from '../../components/EmptyState';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import ProgressBar from '../../components/ProgressBar';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { CATEGORY_ICONS } from '../categoryIcons';
import { DIRECTION_COLOURS } from './MonthBars';

const DIRECTION_ICONS = { in: ArrowDownLeft, out: ArrowUpRight };

interface Props {
  summary: MonthSummary;
  onOpen(filter: MovementFilter): void;
}

const MonthFigures = ({ summary, onOpen }: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const styles = useStyles();
  const { inCents, outCents, spending } = summary;

  return (
    <>
      <RowGroup>
        {DIRECTIONS.map(direction => (
          <ListRow
            key={direction}
            title={t(`accounts.directions.${direction}`)}
            leading={
              <IconTile
                icon={DIRECTION_ICONS[direction]}
                colour={DIRECTION_COLOURS[direction]}
              />
            }
            trailing={
              <Amount signed cents={direction === 'in' ? inCents : -outCents} />
            }
            onPress={() => onOpen({ direction })}
          />
        ))}
        <ListRow
          icon={Equal}
          iconTone="soft"
          title={t('accounts.months.net')}
          trailing={<Amount signed cents={inCents - outCents} />}
        />
      </RowGroup>
      <Section title={t('accounts.months.spending')}>
        {spending.length === 0 ? (
          <EmptyState
            illustration={CalendarArt}
            title={t('accounts.months.noSpending')}
            message={t('accounts.months.noSpendingHint')}
          />
        ) : (
          <RowGroup>
            {spending.map(({ category, amountCents }) => (
              <ListRow
                key={category}
                icon={CATEGORY_ICONS[category]}
                title={CATEGORY_NAMES[category][language]}
                onPress={() => onOpen({ direction: 'out', category })}
                trailing={
                  <View style={styles.figures}>
                    <Amount cents={amountCents} />
                    <Text variant="caption" tone="muted">
                      {format.percent((amountCents / outCents) * 100, {
                        digits: 1,
                      })}
                    </Text>
                  </View>
                }
              >
                <View style={styles.share}>
                  <ProgressBar fraction={amountCents / outCents} />
                </View>
              </ListRow>
            ))}
          </RowGroup>
        )}
      </Section>
    </>
  );
};

export default MonthFigures;

const useStyles = makeStyles(({ largeText }) => ({
  figures: { minWidth: 84, alignItems: largeText ? 'flex-start' : 'flex-end' },
  share: { paddingVertical: 5 },
}));
