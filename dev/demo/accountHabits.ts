import type { Category } from '../../domain/accounts/categories';
import { addDays, type Day } from '../../domain/calendar/days';

type Rhythm = (day: Day, daysAgo: number) => boolean;

/** The amount is in euros: exact, or anywhere in a range. */
type Habit = [
  when: Rhythm,
  category: Category,
  counterparty: string | null,
  description: string,
  euros: number,
  upToEuros?: number,
];

const monthly =
  (date: number): Rhythm =>
  day =>
    Number(day.slice(8)) === date;
const yearly =
  (monthAndDate: string): Rhythm =>
  day =>
    day.endsWith(monthAndDate);
const every =
  (days: number, last: number): Rhythm =>
  (_day, daysAgo) =>
    daysAgo % days === last;

export const CARD = 'Pagamento con carta';
const EMPLOYER = 'Cooperativa Il Ponte';

export const HOUSEHOLD: Habit[] = [
  [monthly(6), 'income', EMPLOYER, 'Stipendio', 1840],
  [yearly('12-18'), 'income', EMPLOYER, 'Tredicesima', 1615.4],
  [monthly(2), 'housing', 'Elena Marchetti', 'Affitto', -650],
  [monthly(4), 'utilities', 'Energia Comune', 'Bolletta luce e gas', -48, -96],
  [monthly(12), 'phone', 'Rete Libera', 'Fibra di casa', -24.9],
  [monthly(15), 'donations', 'Pozzi per il Sahel', 'Donazione mensile', -15],
  [monthly(9), 'savings', 'Giulia Ferri', 'Risparmio mensile', -150],
  [monthly(28), 'fees', null, 'Canone del conto', -3],
  [every(7, 1), 'groceries', 'Emporio Solidale', CARD, -28, -64],
  [every(16, 5), 'groceries', 'Forno Sant’Anna', CARD, -4, -14],
  [
    every(19, 1),
    'transport',
    'Treno regionale',
    'Biglietto Padova–Venezia',
    -9.85,
  ],
  [every(17, 2), 'dining', 'Caffè dell’Orologio', CARD, -3, -12],
  [every(29, 9), 'dining', 'Osteria Fuori Porta', CARD, -26, -58],
  [every(41, 13), 'shopping', 'Libreria Controvento', CARD, -12, -44],
  [every(67, 17), 'shopping', 'Bottega del Mondo', CARD, -35, -120],
  [every(37, 11), 'leisure', 'Cinema Lumière', 'Due biglietti', -12.5],
  [every(53, 20), 'health', 'Farmacia all’Università', CARD, -8, -39],
  [every(47, 24), 'cash', null, 'Prelievo allo sportello', -100],
  [
    every(83, 41),
    'transfers',
    'Niccolò D’Angelo',
    'La mia parte della cena',
    27.5,
  ],
  [
    yearly('04-14'),
    'transport',
    'Ciclofficina del Portello',
    'Bicicletta usata',
    -240,
  ],
  [yearly('06-16'), 'taxes', 'Comune di Padova', 'Tassa sui rifiuti', -186],
  [
    yearly('10-21'),
    'health',
    'Studio dentistico Berti',
    'Visita e igiene',
    -130,
  ],
];

export const SAVINGS: Habit[] = [
  [monthly(9), 'savings', 'Giulia Ferri', 'Risparmio mensile', 150],
  [yearly('04-25'), 'leisure', 'Rifugio Tre Larici', 'Due notti', -168],
  [
    yearly('07-19'),
    'transport',
    'Traghetti del Tirreno',
    'Andata e ritorno',
    -214.6,
  ],
  [yearly('08-17'), 'leisure', 'Agriturismo Su Mirtu', 'Soggiorno', -720],
];

const DAYS_OF_HISTORY = 365;
// Its multiples scatter evenly, so amounts vary and yet are the same on every machine.
const GOLDEN_RATIO = 1.618034;

export function yearOf(habits: Habit[], today: Day) {
  return Array.from({ length: DAYS_OF_HISTORY }, (_, index) => {
    const daysAgo = DAYS_OF_HISTORY - 1 - index;
    const bookingDate = addDays(today, -daysAgo);
    const share = (daysAgo * GOLDEN_RATIO) % 1;
    return habits
      .filter(([when]) => when(bookingDate, daysAgo))
      .map(([, category, counterparty, description, euros, upTo = euros]) => ({
        bookingDate,
        valueDate: addDays(bookingDate, description === CARD ? -1 : 0),
        category,
        counterparty,
        description,
        amountCents: Math.round((euros + (upTo - euros) * share) * 100),
      }));
  }).flat();
}
