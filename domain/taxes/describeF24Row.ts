import type { Language } from '../language';
import { formatMoney } from '../money/formatMoney';
import { presentFacts } from '../payments/presentFacts';
import { printedMonth } from './f24Columns';
import { TICK_NAMES, type F24Row } from './f24Row';
import { regionName } from './regions';

/** Every filled column of a row, but for its code and its amount. */
export function describeF24Row(row: F24Row, language: Language) {
  const { section, entity, deductionCents } = row;
  const months = [row.firstMonth, row.lastMonth].filter(Boolean);
  const labelled = presentFacts(language, [
    ['Anno', 'Year', row.year],
    ['Sede', 'Office', section === 'INPS' ? entity : null],
    ['Regione', 'Region', section === 'RG' ? regionName(entity) : null],
    ['Ente', 'Body', section === 'EL' ? entity : null],
    ['Matricola', 'Registration', row.registration],
    ['Periodo', 'Period', months.map(printedMonth).join('–')],
    ['Rata/mese', 'Instalment', row.instalment],
    ['Immobili', 'Properties', row.properties],
    [
      'Detrazione',
      'Deduction',
      deductionCents ? formatMoney(deductionCents, language) : null,
    ],
  ]);
  return [
    ...labelled.map(({ label, value }) => `${label} ${value}`),
    ...row.ticks.map(tick => TICK_NAMES[tick][language]),
  ].join(', ');
}
