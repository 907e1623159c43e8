import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LoanQuote } from '../../../../domain/products/loanQuote';
import { useFormat } from '../../../helper/useFormat';
import { PALETTE, space } from '../../../theme';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Dot from '../../components/Dot';
import FactRow from '../../components/FactRow';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Sheet from '../../components/Sheet';
import ScheduleTable from './ScheduleTable';

const PARTS = [
  ['amountCents', 'principal', PALETTE.blue],
  ['interestCents', 'interest', PALETTE.amber],
  ['feesCents', 'fees', PALETTE.violet],
] as const;

const LoanCost = ({ quote }: { quote: LoanQuote }) => {
  const { t } = useTranslation();
  const { money } = useFormat();
  const [scheduleShown, setScheduleShown] = useState(false);

  return (
    <Section title={t('products.loan.cost')}>
      <Card>
        <Row gap={2} aria-hidden>
          {PARTS.filter(([part]) => quote[part] > 0).map(
            ([part, , backgroundColor]) => (
              <View
                key={part}
                style={[
                  styles.share,
                  { flexGrow: quote[part], backgroundColor },
                ]}
              />
            ),
          )}
        </Row>
        {PARTS.map(([part, word, colour]) => (
          <Row key={part} gap={space.sm}>
            <Dot colour={colour} />
            <View style={styles.fact}>
              <FactRow
                label={t(`products.loan.${word}`)}
                value={money(quote[part])}
              />
            </View>
          </Row>
        ))}
        <Divider />
        <FactRow
          label={t('products.loan.totalDue')}
          value={money(quote.totalDueCents)}
          strong
        />
        <Button
          variant="outlined"
          icon={CalendarDays}
          label={t('products.loan.schedule')}
          onPress={() => setScheduleShown(true)}
        />
      </Card>
      <Sheet
        visible={scheduleShown}
        title={t('products.loan.schedule')}
        onClose={() => setScheduleShown(false)}
      >
        <ScheduleTable schedule={quote.schedule} />
      </Sheet>
    </Section>
  );
};

export default LoanCost;

const styles = StyleSheet.create({
  share: { height: 12, minWidth: 6, borderRadius: 4 },
  fact: { flex: 1 },
});
