import closeWithGrace from 'close-with-grace';
import { systemClock } from '../server/clock';
import { createLog } from '../server/log';
import { exitWithReason } from '../server/StartupError';
import { devDatabaseUrl } from './database';
import { loadDemo } from './demo/loadDemo';
import { DEMO_LOGINS } from './demo/logins';
import { startBank } from './startBank';

async function main() {
  const bank = await startBank({
    databaseUrl: devDatabaseUrl(),
    simulatorPort: Number(process.env.SIMULATOR_PORT ?? 8090),
    environment: process.env,
    clock: systemClock,
    log: createLog('warn'),
  });
  await loadDemo(bank);

  console.log(`Server     ${bank.url}`);
  console.log(`Simulator  ${bank.simulator.url} (one-time codes: /sms)\n`);
  for (const { customerCode, password, about } of Object.values(DEMO_LOGINS)) {
    console.log(`${customerCode}  ${password}  ${about}`);
  }

  closeWithGrace({ logger: false }, async ({ err: error }) => {
    if (error) console.error(error);
    await bank.stop();
  });
}

main().catch(exitWithReason);
