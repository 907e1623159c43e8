import { addDays, addMonths, type Day } from '../../../domain/calendar/days';
import type { PensionStatement } from '../../../domain/investments/pension';

const MONTHS = 54;
const BALANCE_CENTS = 1_248_000;

export function pensionStatement(today: Day): PensionStatement {
  const monthEnd = (monthsAgo: number) =>
    addDays(addMonths(`${today.slice(0, 7)}-01`, -monthsAgo), -1);
  return {
    line: 'balanced',
    joinedOn: addDays(monthEnd(MONTHS), 1),
    valuedOn: monthEnd(0),
    balanceCents: BALANCE_CENTS,
    contributions: {
      memberCents: 270_000,
      employerCents: 162_000,
      severanceCents: 691_200,
    },
    history: Array.from({ length: MONTHS - 1 }, (_, index) => {
      const monthsAgo = index + 1;
      const grown = (1 - monthsAgo / MONTHS) ** 1.1;
      return {
        day: monthEnd(monthsAgo),
        balanceCents: Math.round(
          BALANCE_CENTS * grown * (1 - 0.025 * Math.sin(monthsAgo * 0.7)),
        ),
      };
    }),
  };
}
