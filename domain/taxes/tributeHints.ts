import type { Bilingual, Language } from '../language';
import { foldText } from '../text';
import type { F24Section } from './f24Row';

type Hint = [code: string, it: string, en: string];

/** Most income taxes are paid in three parts. */
const inThreeParts = (
  [first, second, balance]: [string, string, string],
  it: string,
  en: string,
): Hint[] => [
  [balance, `${it}, saldo`, `${en}, balance`],
  [first, `${it}, primo acconto`, `${en}, first advance`],
  [second, `${it}, secondo o unico acconto`, `${en}, second or only advance`],
];

const MONTHLY_VAT = Array.from({ length: 12 }, (_, index): Hint => {
  const month = index + 1;
  return [
    String(6000 + month),
    `IVA mensile, mese ${month}`,
    `Monthly VAT, month ${month}`,
  ];
});

const QUARTERLY_VAT = [1, 2, 3].map((quarter): Hint => [
  `603${quarter}`,
  `IVA, ${quarter}º trimestre`,
  `VAT, quarter ${quarter}`,
]);

const HINTS: Record<F24Section, Hint[]> = {
  ER: [
    ...inThreeParts(['4033', '4034', '4001'], 'IRPEF', 'IRPEF income tax'),
    ...inThreeParts(
      ['1840', '1841', '1842'],
      'Cedolare secca',
      'Flat tax on rents',
    ),
    ...inThreeParts(
      ['1790', '1791', '1792'],
      'Regime forfettario',
      'Flat-rate scheme',
    ),
    ...inThreeParts(['2001', '2002', '2003'], 'IRES', 'IRES company tax'),
    ['1001', 'Ritenute su retribuzioni', 'Tax withheld on wages'],
    [
      '1040',
      'Ritenute su lavoro autonomo',
      'Tax withheld on professional fees',
    ],
    ['1668', 'Interessi sulle rate', 'Interest on instalments'],
    ...QUARTERLY_VAT,
    ['6099', 'IVA annuale', 'Annual VAT'],
    ['6013', 'IVA mensile, acconto', 'Monthly VAT, advance'],
    ...MONTHLY_VAT,
  ],
  INPS: [],
  RG: [
    ['3801', 'Addizionale regionale IRPEF', 'Regional IRPEF surcharge'],
    ...inThreeParts(['3812', '3813', '3800'], 'IRAP', 'IRAP'),
    ['3805', 'Interessi sulle rate', 'Interest on instalments'],
  ],
  EL: [
    ['3918', 'IMU, altri fabbricati', 'IMU, other buildings'],
    ['3944', 'TARI, tassa sui rifiuti', 'TARI waste tax'],
    ['TEFA', 'Tributo provinciale sulla TARI', 'Provincial levy on TARI'],
    ['3912', 'IMU, abitazione principale', 'IMU, main home'],
    ['3913', 'IMU, fabbricati rurali', 'IMU, farm buildings'],
    ['3914', 'IMU, terreni', 'IMU, land'],
    ['3916', 'IMU, aree fabbricabili', 'IMU, building plots'],
    ['3939', 'IMU, beni merce', 'IMU, builders’ unsold stock'],
    ['3925', 'IMU gruppo D, quota Stato', 'IMU class D, State share'],
    ['3930', 'IMU gruppo D, quota Comune', 'IMU class D, municipal share'],
    ['3923', 'IMU, interessi da accertamento', 'IMU, assessed interest'],
    ['3924', 'IMU, sanzioni da accertamento', 'IMU, assessed penalties'],
    ['3945', 'TARI, interessi', 'TARI, interest'],
    ['3950', 'Tariffa rifiuti', 'Waste tariff'],
    ['3843', 'Addizionale comunale, acconto', 'Municipal surcharge, advance'],
    ['3844', 'Addizionale comunale, saldo', 'Municipal surcharge, balance'],
    [
      '3857',
      'Addizionale comunale, interessi',
      'Municipal surcharge, interest',
    ],
    ['3850', 'Diritto camerale', 'Chamber of commerce fee'],
  ],
};

/** The common tax codes of a section whose code or meaning, in either language, has every word. */
export function searchTributes(
  section: F24Section,
  search: string,
): { code: string; meaning: Bilingual }[] {
  const words = foldText(search).split(' ');
  return HINTS[section]
    .filter(hint =>
      words.every(word => foldText(hint.join(' ')).includes(word)),
    )
    .map(([code, it, en]) => ({ code, meaning: { it, en } }));
}

export function tributeMeaning(
  row: { section: F24Section; code: string },
  language: Language,
) {
  const [, it, en] =
    HINTS[row.section].find(([code]) => code === row.code) ?? [];
  return { it, en }[language];
}
