import {
  SAMPLE_VEHICLES,
  UNKNOWN_TRIBUTE,
} from '../../simulator/sampleVehicles';
import type { SampleGroup } from '../sample';

const { due, late, paid, unknown } = SAMPLE_VEHICLES;

export default [
  {
    title: 'Vehicle tax and F24',
    samples: [
      { label: 'Car with tax due', values: { Plate: due.plate } },
      { label: 'Late, with a penalty', values: { Plate: late.plate } },
      { label: 'Nothing due', values: { Plate: paid.plate } },
      { label: 'Unknown plate', values: { Plate: unknown.plate } },
      {
        label: 'F24 row for IMU',
        values: { 'Tax code': '3918', Municipality: 'G224' },
      },
      {
        label: 'F24 that the agency turns down',
        values: { 'Tax code': UNKNOWN_TRIBUTE },
      },
    ],
  },
] satisfies SampleGroup[];
