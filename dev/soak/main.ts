import { parseArgs } from 'node:util';
import { exitWithReason } from '../../server/StartupError';
import { prepareDeployment } from '../testing/deployment';
import { soak } from './soak';

async function main() {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      payments: { type: 'string', default: '10000' },
      faults: { type: 'string', default: '70' },
    },
  });
  const deployment = await prepareDeployment();
  const report = await soak(deployment, {
    seed: values.seed,
    payments: Number(values.payments),
    faults: Number(values.faults),
  }).finally(deployment.remove);

  console.table(report.endings);
  console.table(report.books);
  console.log(
    `${report.authorised} payments and orders, ${report.faults.length} faults.`,
  );
  console.log(report.findings.join('\n') || 'The books agree to the cent.');
  process.exit(report.findings.length ? 1 : 0);
}

main().catch(exitWithReason);
