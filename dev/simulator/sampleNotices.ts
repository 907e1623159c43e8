import type { NoticeStatus } from '../../domain/slips/notice';
import { withCheckDigits } from '../../domain/slips/slipCodes';

/** What the billers hold under one code: a notice's, a postal account or a RiBa number. */
export interface IssuedNotice {
  status?: NoticeStatus;
  payee?: string;
  reason?: string;
  dueInDays?: number;
  amountCents?: number;
}

export const TOWN = {
  payee: 'Comune di Valdacqua',
  taxCode: '00471120287',
  cbillCode: 'A7V21',
  postalAccount: '000041207359',
};

export const WATERWORKS = {
  payee: 'Acque dei Colli S.p.A.',
  postalAccount: '000058310442',
};

export const CLOSED_POSTAL_ACCOUNT = '000011110000';

const townNotice = (
  serial: number,
  reason: string,
  amountCents: number,
  dueInDays: number,
) => ({
  ...TOWN,
  code: withCheckDigits(`302270000018430${serial}`),
  reason,
  amountCents,
  dueInDays,
});

export const SAMPLE_NOTICES = {
  wasteTax: townNotice(1, 'TARI, rata unica', 18_400, 24),
  schoolMeals: townNotice(2, 'Mensa scolastica, secondo trimestre', 7_250, 12),
  raisedFine: townNotice(3, 'Verbale 2291, divieto di sosta', 4_200, 40),
  expired: {
    ...townNotice(4, 'Passo carrabile', 3_600, -45),
    status: 'expired',
  },
  paid: { ...townNotice(5, 'Trasporto scolastico', 9_000, 5), status: 'paid' },
  unknown: {
    ...townNotice(6, 'Diritti di segreteria', 1_600, 5),
    status: 'unknown',
  },
  water: {
    ...WATERWORKS,
    code: withCheckDigits('5127000003318264'),
    reason: 'Bolletta acqua, quarto trimestre',
    amountCents: 6_835,
    dueInDays: 18,
  },
  membership: {
    payee: 'Amici del Parco Fluviale ETS',
    postalAccount: '000073902216',
    code: withCheckDigits('2027000000004182'),
    reason: 'Quota associativa',
  },
  mav: {
    payee: 'Condominio Le Magnolie',
    postalAccount: '000020664108',
    code: withCheckDigits('099980000731552'),
    reason: 'Spese condominiali, prima rata',
    amountCents: 24_500,
    dueInDays: 21,
  },
  rav: {
    payee: 'Consorzio di bonifica Valdacqua',
    postalAccount: '000031775420',
    code: withCheckDigits('899980002204617'),
    reason: 'Contributo di bonifica',
    amountCents: 5_712,
    dueInDays: 33,
  },
} as const;

interface PrintedSlip {
  code: string;
  postalAccount: string;
  amountCents?: number;
}

export const pagoPaQr = ({ code, amountCents = 0 }: PrintedSlip) =>
  `PAGOPA|002|${code}|${TOWN.taxCode}|${amountCents}`;

export const postalBarcode = (
  { code, postalAccount, amountCents = 0 }: PrintedSlip,
  documentType = '896',
) =>
  `18${code.padStart(18, '0')}12${postalAccount}10${String(amountCents).padStart(10, '0')}3${documentType}`;

export const pagoPaDataMatrix = (notice: PrintedSlip & { reason: string }) =>
  `codfase=NBPA;${postalBarcode(notice)}1P1${TOWN.taxCode}FRRGLI88D52G224S` +
  `${'GIULIA FERRI'.padEnd(40)}${notice.reason.toUpperCase().padEnd(122)}A`;
