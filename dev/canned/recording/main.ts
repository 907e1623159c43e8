import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { format } from 'prettier';
import { exitWithReason } from '../../../server/StartupError';
import { actAsCustomer } from '../../actAsCustomer';
import { DEMO_LOGINS } from '../../demo/logins';
import { startTestBank, type TestBank } from '../../testing/testBank';
import { ANSWERS_FOLDER } from '../answers';
import { accounts } from './accounts';
import { bills } from './bills';
import { content } from './content';
import { investments } from './investments';
import { payments } from './payments';
import { products } from './products';
import { createRecorder } from './recorder';
import { session } from './session';

// The last one signs out.
const SCRIPTS = {
  accounts,
  payments,
  bills,
  investments,
  products,
  content,
  session,
};

async function recordAll(bank: TestBank) {
  const customer = actAsCustomer(bank, DEMO_LOGINS.giulia);
  await customer.signIn();
  const files: [string, string | Buffer][] = [];
  for (const [name, script] of Object.entries(SCRIPTS)) {
    const recorder = createRecorder(bank, customer);
    await script(recorder);
    const json = await format(JSON.stringify(recorder.answers), {
      parser: 'json',
    });
    files.push([`${name}.json`, json], ...recorder.files);
  }
  return files;
}

async function main() {
  const bank = await startTestBank({ demo: true });
  const files = await recordAll(bank).finally(bank.stop);
  await rm(ANSWERS_FOLDER, { recursive: true, force: true });
  await mkdir(ANSWERS_FOLDER);
  for (const [name, data] of files)
    await writeFile(join(ANSWERS_FOLDER, name), data);
}

main().catch(exitWithReason);
