import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoanQuote } from '../../../../domain/products/loanQuote';
import { useFormat } from '../../../helper/useFormat';
import { PALETTE } from '../../../theme';
import Breakdown from '../../components/Breakdown';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import FactRow from '../../components/FactRow';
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
        <Breakdown
          alwaysShown
          parts={PARTS.map(([part, word, colour]) => ({
            label: t(`products.loan.${word}`),
            cents: quote[part],
            colour,
          }))}
        />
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
