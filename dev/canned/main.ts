import { parseArgs } from 'node:util';
import { exitWithReason, StartupError } from '../../server/StartupError';
import { CONDITIONS_HELP, conditionsSchema } from '../networkConditions';
import { startPreview } from '../preview/startPreview';
import { startCannedApi } from './startCannedApi';

async function main() {
  const {
    HOST: host = '127.0.0.1',
    PORT = 8080,
    PREVIEW_PORT = 5173,
  } = process.env;
  const { values } = parseArgs({
    options: { delay: { type: 'string' }, error: { type: 'string' } },
  });
  const conditions = await conditionsSchema
    .validate({ delayMs: values.delay, error: values.error })
    .catch(() => Promise.reject(new StartupError(CONDITIONS_HELP)));

  const api = await startCannedApi({ host, port: Number(PORT), conditions });
  const preview = await startPreview({
    host,
    port: Number(PREVIEW_PORT),
    serverUrl: api.url,
    simulatorUrl: api.url,
  });
  console.log(`Open the app at ${preview.url}\n`);
  console.log(`Canned API  ${api.url} (any login and any six digits)`);
}

main().catch(exitWithReason);
