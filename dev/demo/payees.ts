import { otherBankIban, type Payee } from '../simulator/bankPayees';

interface SamplePayee extends Partial<Payee> {
  label: string;
  /** What to type. The account is held in this name unless `holders` says otherwise. */
  name: string;
  iban: string;
}

export const SAMPLE_PAYEES = {
  match: {
    label: 'Match',
    name: 'Elena Marchetti',
    iban: otherBankIban(418_206),
  },
  closeMatch: {
    label: 'Close match',
    name: 'Cascina Verdi',
    iban: otherBankIban(570_113),
    holders: ['Cascina Verde Soc. Coop.'],
  },
  noMatch: {
    label: 'No match',
    name: 'Luca Bernardi',
    iban: otherBankIban(733_950),
    holders: ['Ottavio Sgarzi'],
  },
  unavailable: {
    label: 'Verification unavailable',
    name: 'Nora Keller',
    iban: otherBankIban(260_478),
    verifiesPayees: false,
  },
  joint: {
    label: 'Joint account abroad',
    name: 'Joerg Schaefer',
    iban: 'DE15999999990000482913',
    holders: ['Jörg Schäfer', 'Annika Lindt'],
  },
  standardOnly: {
    label: 'No instant transfers',
    name: 'Rifugio Tre Larici',
    iban: otherBankIban(905_321),
    instantReachable: false,
  },
  rejected: {
    label: 'Rejected: account closed',
    name: 'Dario Pellegrini',
    iban: otherBankIban(114_587),
    outcome: 'reject',
  },
  slow: {
    label: 'Accepted after 6 s',
    name: 'Marta Gallo',
    iban: otherBankIban(682_044),
    answerAfterMs: 6000,
  },
  lateAcceptance: {
    label: 'Silent, accepted after 25 s',
    name: 'Pietro Sanna',
    iban: otherBankIban(351_769),
    answerAfterMs: 25_000,
  },
  lateRejection: {
    label: 'Silent, rejected after 25 s',
    name: 'Irene Fabbri',
    iban: otherBankIban(847_632),
    answerAfterMs: 25_000,
    outcome: 'reject',
    reason: 'AB05',
  },
  returned: {
    label: 'Executed, sent back after 15 s',
    name: 'Bottega Il Gomitolo',
    iban: otherBankIban(529_804),
    returnAfterMs: 15_000,
  },
} satisfies Record<string, SamplePayee>;
