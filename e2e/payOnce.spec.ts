import { creditOf } from '../dev/testing/topUps';
import { expect, test as base } from './fixtures';
import {
  AUTHORISE_BUTTON,
  authoriseByCode,
  fillOwnTopUp,
  openTile,
} from './support/payments';

const CREATE = '**/v1/operations';
const AUTHORISE = '**/v1/operations/*/authorise';

/** Each journey starts on a filled-in top-up, and must end with it paid and delivered once. */
const test = base.extend({
  operationCount: [
    async ({ bank, phone, t }, use) => {
      const customer = await bank.newCustomer({ balanceCents: 10_000 });
      await phone.signIn(customer);
      await fillOwnTopUp({ phone, t });
      await use(() =>
        bank.db.run('select from operations where customer_id = $1', [
          customer.id,
        ]),
      );
      expect(await customer.balances()).toEqual({
        available: 9000,
        accounting: 9000,
      });
      expect(await creditOf(bank.simulator, customer.phone)).toBe(1000);
    },
    { auto: true },
  ],
});

/** Hands over the next such call, which gets no answer unless the test gives one. */
async function intercept(page, url, action) {
  let caught;
  await page.route(url, route => void (caught = route), { times: 1 });
  await action();
  await expect.poll(() => caught).toBeDefined();
  return caught;
}

async function loseReply(page, url, action) {
  const call = await intercept(page, url, action);
  await call.fetch();
  await call.abort();
}

const tapTwiceAtOnce = control =>
  control.evaluate(element => {
    element.click();
    element.click();
  });

test('double taps and Back make one payment, and its draft goes with it', async ({
  phone,
  t,
  operationCount,
}) => {
  await tapTwiceAtOnce(phone.control('Continue'));
  await phone.enterCode();
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Top-up');
  await phone.tap('Continue');
  await phone.enterCode();
  await tapTwiceAtOnce(phone.control(AUTHORISE_BUTTON));
  await expect(phone.text('Top-up executed')).toBeVisible();
  expect(await operationCount()).toBe(1);

  await phone.tap('Back to Home');
  await openTile({ phone, t }, 'topUp');
  await expect(phone.field('Number')).toHaveValue('');
});

test('lost replies end in the true status', async ({
  phone,
  page,
  operationCount,
}) => {
  await loseReply(page, CREATE, () => phone.tap('Continue'));
  await expect(phone.text(/can’t reach the bank/)).toBeVisible();
  await phone.tap('Continue');
  await loseReply(page, AUTHORISE, () => authoriseByCode(phone));
  await expect(phone.text('Top-up executed')).toBeVisible();
  expect(await operationCount()).toBe(1);
});

test('after the app is closed mid-payment, Home and the kept draft both lead to its outcome', async ({
  phone,
  page,
  t,
  operationCount,
}) => {
  await phone.tap('Continue');
  const call = await intercept(page, AUTHORISE, () => authoriseByCode(phone));
  await call.fetch();
  await phone.open();
  await expect(phone.control('Top-up executed')).toBeVisible();

  await openTile({ phone, t }, 'topUp');
  await phone.tap('€20');
  await phone.tap('Continue');
  await expect(phone.control('Share receipt')).toBeVisible();
  expect(await operationCount()).toBe(1);
});

test('a proof that arrives after the customer has started again pays nothing', async ({
  bank,
  phone,
  page,
  t,
}) => {
  await phone.tap('Continue');
  const late = (
    await intercept(page, AUTHORISE, () => authoriseByCode(phone))
  ).request();
  await phone.open();
  await openTile({ phone, t }, 'topUp');
  await phone.tap('Continue');
  await authoriseByCode(phone);
  await expect(phone.text('Top-up executed')).toBeVisible();

  const answer = await bank.guest.send(
    'POST',
    new URL(late.url()).pathname,
    late.postData(),
    {
      authorization: late.headers().authorization,
    },
  );
  expect(answer.body.code).toBe('operationNotOpen');
});

test('three wrong codes cancel the payment and keep its form', async ({
  phone,
}) => {
  await phone.tap('Continue');
  const wrong = (await phone.readCode()) === '000000' ? '111111' : '000000';
  for (let tries = 0; tries < 3; tries++) {
    await phone.enterCode(wrong);
    await phone.tap(AUTHORISE_BUTTON);
  }
  await expect(phone.text('Top-up cancelled')).toBeVisible();
  await expect(phone.text(/wrong three times/)).toBeVisible();

  await phone.tap('Edit and try again');
  await phone.tap('Continue');
  await authoriseByCode(phone);
  await expect(phone.text('Top-up executed')).toBeVisible();
});
