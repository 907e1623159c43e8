import closeWithGrace from 'close-with-grace';
import { later } from '../../server/clock';
import { readSettings } from '../../server/environment';
import { createLog } from '../../server/log';
import { startServer } from '../../server/startServer';
import { exitWithReason } from '../../server/StartupError';

/** The server with its clock moved, so that a soak runs in working hours at any time. */
async function main() {
  const offsetMs = Number(process.env.CLOCK_OFFSET_MS);
  const log = createLog('info');
  const server = await startServer({
    settings: readSettings(process.env),
    clock: { now: () => later(new Date(), offsetMs) },
    log,
  });
  log.info({ url: server.url }, 'listening');
  closeWithGrace(server.stop);
}

main().catch(exitWithReason);
