import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { publishOffers } from '../dev/demo/offers';
import { propose } from '../dev/demo/proposals';
import { acceptWithCode, applyAndSign } from '../dev/signAsCustomer';
import { startTestBank } from '../dev/testing/testBank';
import { getSignedCopy } from '../domain/signatures/api';

// Signs a proposal and an application, and has Poppler's pdfsig judge the bank's seal.

async function makeSignedCopies() {
  const bank = await startTestBank();
  try {
    await publishOffers(bank.backoffice);
    const customer = await bank.newCustomer();
    const signed = [
      await acceptWithCode(customer, await propose(bank, customer.id)),
      await applyAndSign(customer, 'currentAccount', {
        plan: 'essential',
        use: 'everyday',
      }),
    ];
    return await Promise.all(
      signed
        .flatMap(({ documents }) => documents)
        .map(({ id }) => customer.call(getSignedCopy, { params: { id } })),
    );
  } finally {
    await bank.stop();
  }
}

function reportOn(pdf: Buffer) {
  const folder = mkdtempSync(join(tmpdir(), 'limpida-seal-'));
  const file = join(folder, 'copy.pdf');
  writeFileSync(file, pdf);
  // No authority vouches for the throwaway certificate, so only the signature is judged.
  const { stdout, stderr, error } = spawnSync('pdfsig', ['-nocert', file], {
    encoding: 'utf8',
  });
  rmSync(folder, { recursive: true });
  if (error) throw error;
  return stdout + stderr;
}

const isSealed = (report: string) =>
  report.includes('Signature is Valid') &&
  report.includes('- Total document signed');

function withOneByteChanged(pdf: Buffer) {
  const changed = Buffer.from(pdf);
  changed.write('6', '%PDF-1.'.length);
  return changed;
}

async function checkSeal() {
  const copies = await makeSignedCopies();
  for (const copy of copies) {
    const report = reportOn(copy);
    if (!isSealed(report)) throw new Error(`The seal is not valid:\n${report}`);
    if (isSealed(reportOn(withOneByteChanged(copy))))
      throw new Error('The seal survived a change to the document.');
  }
  console.log(
    `pdfsig finds a valid seal over the whole of ${copies.length} signed copies.`,
  );
}

void checkSeal();
