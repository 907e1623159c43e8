import { systemClock } from './clock';
import { openDatabase } from './database/database';
import { readDatabaseUrl } from './environment';
import { findBreaches, INVARIANTS } from './findBreaches';
import { createLog } from './log';
import { exitWithReason } from './StartupError';

const IDS_SHOWN = 20;

async function main() {
  const db = await openDatabase(
    readDatabaseUrl(process.env),
    1,
    createLog('warn'),
  );
  const breaches = await findBreaches(db, systemClock.now());
  await db.close();

  for (const { invariant, ids } of breaches) {
    console.log(
      `BROKEN by ${ids.length}: ${invariant}\n  ${ids.slice(0, IDS_SHOWN).join('\n  ')}`,
    );
  }
  console.log(
    `${INVARIANTS.length - breaches.length} of ${INVARIANTS.length} checks hold.`,
  );
  if (breaches.length) process.exitCode = 1;
}

main().catch(exitWithReason);
