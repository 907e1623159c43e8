import { receiveCode } from '../../../domain/accounts/receiveCode';
import { italianIban } from '../../../domain/identifiers/iban';
import {
  CLOSED_POSTAL_ACCOUNT,
  pagoPaDataMatrix,
  pagoPaQr,
  postalBarcode,
  SAMPLE_NOTICES,
} from '../../simulator/sampleNotices';
import type { Sample, SampleGroup } from '../sample';

const { wasteTax, schoolMeals, raisedFine, expired, paid, unknown } =
  SAMPLE_NOTICES;
const { water, membership, mav, rav } = SAMPLE_NOTICES;
const iban = italianIban({
  abi: '99998',
  cab: '12100',
  accountNumber: 330_918,
});

const pagoPa = (label: string, notice: typeof wasteTax): Sample => ({
  label,
  values: { 'CBILL code': notice.cbillCode, 'Notice code': notice.code },
  code: { format: 'QRCode', text: pagoPaQr(notice) },
});

export default [
  {
    title: 'pagoPA and CBILL notices',
    samples: [
      pagoPa('Waste tax', wasteTax),
      {
        ...pagoPa('School meals, by Data Matrix', schoolMeals),
        code: { format: 'DataMatrix', text: pagoPaDataMatrix(schoolMeals) },
      },
      pagoPa('Amount has changed', { ...raisedFine, amountCents: 2_940 }),
      pagoPa('Expired', expired),
      pagoPa('Already paid', paid),
      pagoPa('Unknown', unknown),
    ],
  },
  {
    title: 'Slips and other codes',
    samples: [
      {
        label: 'Pre-marked postal slip',
        values: {
          'Postal account': water.postalAccount,
          'Slip code': water.code,
        },
        code: { format: 'DataMatrix', text: postalBarcode(water) },
      },
      {
        label: 'Pre-marked, amount left open',
        values: {
          'Postal account': membership.postalAccount,
          'Slip code': membership.code,
        },
        code: { format: 'Code128', text: postalBarcode(membership, '674') },
      },
      {
        label: 'Blank slip, refused: account closed',
        values: { 'Postal account': CLOSED_POSTAL_ACCOUNT },
      },
      ...Object.entries({ MAV: mav, RAV: rav }).map(
        ([label, slip]): Sample => ({
          label,
          values: { [`${label} code`]: slip.code },
          code: { format: 'DataMatrix', text: postalBarcode(slip, '247') },
        }),
      ),
      {
        label: 'Arrow slip (any CINs)',
        values: { 'Payment ID': '000000000202700041826', IBAN: iban },
      },
      {
        label: 'Request for a transfer',
        code: {
          format: 'QRCode',
          text:
            receiveCode({
              name: 'Orti Sociali ETS',
              iban,
              amountCents: 3_000,
              purpose: 'Donazione',
            }) ?? '',
        },
      },
      {
        label: 'Not recognised',
        code: { format: 'QRCode', text: 'https://example.org/menu' },
      },
    ],
  },
] satisfies SampleGroup[];
