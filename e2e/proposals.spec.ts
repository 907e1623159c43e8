import { DEMO_PROPOSALS, propose } from '../dev/demo/proposals';
import { listProposals } from '../domain/proposals/api';
import { getSignedCopy } from '../domain/signatures/api';
import { expect, test } from './fixtures';
import { expectDrawnPdf } from './signing';

const { fresh, lapsed } = DEMO_PROPOSALS;

test('acceptance 11: a new proposal, opened and accepted with the one-time code, becomes accepted', async ({
  bank,
  phone,
  page,
}) => {
  const customer = await bank.newCustomer({ language: 'en' });
  const proposal = await propose(bank, customer.id);
  await phone.signIn(customer);

  await phone.tap(/1 new proposal/);
  await phone.tap('A new proposal from your adviser');
  await expect(phone.control('Accept and sign')).toBeDisabled();
  await phone.tap(fresh.title);
  await expectDrawnPdf(page, 'Operazioni consigliate');
  await phone.tap('I have read it');

  await phone.tap('Accept and sign');
  await phone.enterCode();
  await phone.tap('Sign');
  await expect(phone.text('Proposal accepted')).toBeVisible();
  await phone.tap('Done');
  await expect(phone.text(/^Accepted$/)).toBeVisible();
  expect((await customer.call(listProposals)).items).toMatchObject([
    { status: 'accepted' },
  ]);

  await phone.tap('Signed copy');
  await expectDrawnPdf(page, 'Record of signature');
  const shared = await phone.sharedFile(() =>
    phone.tap('Share the signed copy'),
  );
  expect(
    shared.content.equals(
      await customer.call(getSignedCopy, { params: proposal.documents[0] }),
    ),
  ).toBe(true);
});

test('declining asks first, and an expired proposal can only be read', async ({
  bank,
  phone,
  page,
}) => {
  const customer = await bank.newCustomer();
  await propose(bank, customer.id);
  await propose(bank, customer.id, lapsed);
  await phone.signIn(customer);

  await phone.tap(/1 new proposal/);
  await phone.tap(/^Proposals/);
  await phone.tap(fresh.title);
  await phone.tap('Decline');
  await phone.tap('Decline the proposal');
  await expect(phone.text(/^Declined$/)).toBeVisible();

  await phone.tap('Back');
  await phone.tap(lapsed.title);
  await expect(phone.control('Read-only')).toBeVisible();
  await expect(phone.control('Accept and sign')).toHaveCount(0);
  await phone.tap('Read-only');
  await expectDrawnPdf(page, 'Operazioni consigliate');
});
