import { romeDay } from '../../../domain/calendar/days';
import type { Customer } from '../../../domain/customers/customer';
import type { Bilingual } from '../../../domain/language';
import { EMPLOYMENT_NAMES, type Means } from '../../../domain/products/fields';
import type { Fact } from '../../../domain/fact';
import type { Voice } from '../../../domain/products/productRules';
import { inGroupsOfFour } from '../../../domain/text';
import type { Block } from '../../pdf/blocks';
import { numericDay } from '../../../domain/calendar/numericDay';
import {
  BANK,
  COMPLAINTS,
  GENERAL_CLAUSES,
  type Passage,
} from './commonWording';

export interface Paper {
  title: string;
  blocks: Block[];
}

export interface Parties {
  customer: Customer;
  /** Of the linked account, where the product has one. */
  iban?: string;
  reference: string;
  madeAt: Date;
}

export const listed = (passages: Passage[], { language }: Voice): Block => ({
  bullets: passages.map(
    ({ title, text }) => `${title[language]}. ${text[language]}`,
  ),
});

const sections = (passages: Passage[], { language }: Voice) =>
  passages.flatMap(({ title, text }): Block[] => [
    { heading: title[language] },
    { paragraph: text[language] },
  ]);

export const addressee = (
  { customer, reference, madeAt }: Parties,
  { say }: Voice,
): Block => {
  const day = numericDay(romeDay(madeAt));
  return {
    note: say(
      `Documento preparato il ${day} per ${customer.fullName}, pratica ${reference}.`,
      `Prepared on ${day} for ${customer.fullName}, application ${reference}.`,
    ),
  };
};

export const meansFacts = (
  means: Means,
  { say, money, language }: Voice,
): Fact[] => [
  {
    label: say('Occupazione dichiarata', 'Declared employment'),
    value: EMPLOYMENT_NAMES[means.employment][language],
  },
  {
    label: say(
      'Reddito netto mensile dichiarato',
      'Declared net monthly income',
    ),
    value: money(means.monthlyIncomeCents),
  },
];

interface Sheet {
  headline: Block;
  about: Passage[];
  conditions: Block[];
  glossary?: Passage[];
}

/** The "foglio informativo": the bank, the product and its risks, its prices, and how to complain. */
export const informationSheet = (
  sheet: Sheet,
  parties: Parties,
  voice: Voice,
): Paper => ({
  title: voice.say('Foglio informativo', 'Information sheet'),
  blocks: [
    sheet.headline,
    ...sections([BANK, ...sheet.about], voice),
    { heading: voice.say('Condizioni economiche', 'Rates and charges') },
    ...sheet.conditions,
    ...sections([COMPLAINTS], voice),
    ...(sheet.glossary
      ? [
          { heading: voice.say('Legenda', 'Glossary') },
          listed(sheet.glossary, voice),
        ]
      : []),
    addressee(parties, voice),
  ],
});

interface Contract {
  title: Bilingual;
  declared?: Fact[];
  summary: Fact[];
  clauses: Passage[];
}

export function contract(
  terms: Contract,
  parties: Parties,
  voice: Voice,
): Paper {
  const { say, language } = voice;
  const { customer, iban } = parties;
  const clauses = [...terms.clauses, ...GENERAL_CLAUSES].map(
    ({ title, text }, index) => ({
      title: {
        it: `Art. ${index + 1} – ${title.it}`,
        en: `${index + 1}. ${title.en}`,
      },
      text,
    }),
  );
  return {
    title: terms.title[language],
    blocks: [
      { heading: say('Il Cliente', 'The Customer') },
      {
        facts: [
          { label: say('Nome e cognome', 'Name'), value: customer.fullName },
          { label: say('Codice fiscale', 'Tax code'), value: customer.taxCode },
          ...(iban
            ? [
                {
                  label: say('Conto di appoggio', 'Linked account'),
                  value: inGroupsOfFour(iban),
                },
              ]
            : []),
          ...(terms.declared ?? []),
        ],
      },
      { heading: say('Documento di sintesi', 'Summary of terms') },
      { facts: terms.summary },
      ...sections(clauses, voice),
      addressee(parties, voice),
    ],
  };
}
