import { parseArgs } from 'node:util';
import { exitWithReason } from '../../server/StartupError';
import { soak } from './soak';

async function main() {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      payments: { type: 'string', default: '10000' },
      faults: { type: 'string', default: '70' },
    },
  });
  const report = await soak({
    seed: values.seed,
    payments: Number(values.payments),
    faults: Number(values.faults),
  });

  console.table(report.endings);
  console.table(report.books);
  console.log(
    `${report.authorised} payments and orders, ${report.faults.length} faults.`,
  );
  console.log(report.findings.join('\n') || 'The books agree to the cent.');
  process.exit(report.findings.length ? 1 : 0);
}

main().catch(exitWithReason);
