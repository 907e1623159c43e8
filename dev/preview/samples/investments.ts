import { DEMO_INSTRUMENTS } from '../../demo/investments/instruments';
import type { SampleGroup } from '../sample';

const { climateFund, waterFund, bankShare } = DEMO_INSTRUMENTS;

export default [
  {
    title: 'Market orders',
    samples: [
      { label: 'Fills at once', values: { Instrument: climateFund.name } },
      {
        label: 'Stays open for a minute, so it can be cancelled',
        values: { Instrument: bankShare.name },
      },
      {
        label: 'Has risen past the margin, so a purchase is rejected',
        values: { Instrument: waterFund.name },
      },
    ],
  },
] satisfies SampleGroup[];
