import { addDays, type Day } from '../../../domain/calendar/days';
import type { LoanBook } from '../../../domain/content/loanBook';

export const loanBook = (today: Day): LoanBook => ({
  asOf: addDays(`${today.slice(0, 7)}-01`, -1),
  sectors: [
    { sector: 'socialCooperation', lentCents: 42_160_000_000, loanCount: 2184 },
    { sector: 'renewableEnergy', lentCents: 26_040_000_000, loanCount: 731 },
    { sector: 'organicFarming', lentCents: 19_840_000_000, loanCount: 1126 },
    { sector: 'culture', lentCents: 14_880_000_000, loanCount: 968 },
    {
      sector: 'internationalCooperation',
      lentCents: 11_160_000_000,
      loanCount: 342,
    },
    { sector: 'environment', lentCents: 9_920_000_000, loanCount: 415 },
  ],
});
