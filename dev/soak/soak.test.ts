import { expect, test } from 'vitest';
import { OPERATION_KINDS } from '../../domain/payments/operation';
import { FAULT_KINDS } from './faults';
import { soak } from './soak';

test(
  'two processes under faults lose no cent',
  { timeout: 240_000 },
  async () => {
    const report = await soak({
      seed: 'short',
      payments: 400,
      faults: 14,
    });

    expect(report.findings).toEqual([]);
    expect(new Set(report.faults)).toEqual(new Set(FAULT_KINDS));
    const done = report.endings.filter(({ status }) =>
      ['executed', 'filled'].includes(status),
    );
    expect(new Set(done.map(({ kind }) => kind))).toEqual(
      new Set([...OPERATION_KINDS, 'buy', 'sell']),
    );
  },
);
