import closeWithGrace from 'close-with-grace';
import { systemClock } from './clock';
import { createLog, gatheredOutput } from './log';
import { readSettings } from './environment';
import { trySeal } from './signatures/seal';
import { startServer } from './startServer';
import { exitWithReason } from './StartupError';

const SHUTDOWN_LIMIT_MS = 25_000;

async function main() {
  const log = createLog('info', gatheredOutput());
  const settings = readSettings(process.env);
  await trySeal(settings, systemClock.now());
  const server = await startServer({ settings, clock: systemClock, log });
  log.info({ url: server.url }, 'listening');

  closeWithGrace({ delay: SHUTDOWN_LIMIT_MS }, async ({ err: error }) => {
    if (error) log.fatal({ error }, 'stopping after an unexpected error');
    await server.stop();
  });
}

main().catch(exitWithReason);
