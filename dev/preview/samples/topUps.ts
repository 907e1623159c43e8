import { formatMobileNumber } from '../../../domain/identifiers/mobileNumber';
import { OPERATOR_OUT_OF_SERVICE, PHONE_LINES } from '../../demo/phoneLines';
import type { SampleGroup } from '../sample';

export default [
  {
    title: 'Top-ups',
    samples: [
      { label: 'Credited', values: { Number: '+39 349 000 1100' } },
      ...PHONE_LINES.map(({ label, phone }) => ({
        label,
        values: { Number: formatMobileNumber(phone) },
      })),
      {
        label: 'Out of service',
        values: { Operator: OPERATOR_OUT_OF_SERVICE.name },
      },
    ],
  },
] satisfies SampleGroup[];
