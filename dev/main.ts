import closeWithGrace from 'close-with-grace';
import { systemClock } from '../server/clock';
import { createLog } from '../server/log';
import { exitWithReason } from '../server/StartupError';
import { devDatabaseUrl } from './database';
import { loadDemo } from './demo/loadDemo';
import { DEMO_LOGINS } from './demo/logins';
import { startBank, type Bank } from './startBank';

async function openPreview(bank: Bank) {
  const { startPreview } = await import('./preview/startPreview');
  return startPreview({
    host: bank.services.settings.HOST,
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    serverUrl: bank.url,
    simulatorUrl: bank.simulator.url,
  });
}

async function main() {
  const bank = await startBank({
    databaseUrl: devDatabaseUrl(),
    simulatorPort: Number(process.env.SIMULATOR_PORT ?? 8090),
    environment: process.env,
    beforeOpening: loadDemo,
    clock: systemClock,
    log: createLog('warn'),
  });
  const preview = process.argv.includes('--no-preview')
    ? undefined
    : await openPreview(bank);

  if (preview) console.log(`Open the app at ${preview.url}\n`);
  console.log(`Server     ${bank.url}`);
  console.log(`Simulator  ${bank.simulator.url} (one-time codes at /sms)\n`);
  console.log('Customer  Password');
  for (const { customerCode, password, about } of Object.values(DEMO_LOGINS)) {
    console.log(`${customerCode}  ${password}  ${about}`);
  }

  closeWithGrace({ logger: false }, async ({ err: error }) => {
    if (error) console.error(error);
    await preview?.stop();
    await bank.stop();
  });
}

main().catch(exitWithReason);
