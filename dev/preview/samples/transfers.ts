import { inGroupsOfFour } from '../../../domain/text';
import { SAMPLE_PAYEES } from '../../demo/payees';
import type { SampleGroup } from '../sample';

export default [
  {
    title: 'Payees',
    samples: Object.values(SAMPLE_PAYEES).map(({ label, name, iban }) => ({
      label,
      values: { Payee: name, IBAN: inGroupsOfFour(iban) },
    })),
  },
] satisfies SampleGroup[];
