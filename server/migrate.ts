import { openDatabase } from './database/database';
import { migrate } from './database/migrate';
import { createLog } from './log';
import { readDatabaseUrl } from './environment';
import { exitWithReason } from './StartupError';

async function main() {
  const url = readDatabaseUrl(process.env);
  const db = await openDatabase(url, 1, createLog('warn'));
  const applied = await migrate(url);
  await db.close();
  console.log(
    applied.length
      ? `Applied ${applied.join(', ')}.`
      : 'The database is up to date.',
  );
}

main().catch(exitWithReason);
