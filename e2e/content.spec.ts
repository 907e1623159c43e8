import { publishContent } from '../dev/demo/content';
import { artworkOf } from '../dev/demo/content/piece';
import { romeDay } from '../domain/calendar/days';
import * as backoffice from '../domain/content/backoffice';
import { expect, test } from './fixtures';

const both = text => ({ it: text, en: text });

test.beforeEach(({ bank }) =>
  publishContent(bank.backoffice, romeDay(bank.clock.now())),
);

test('a guest follows 100 EUR to a project, finds an adviser and reaches the bank, with no token', async ({
  phone,
  page,
  t,
}) => {
  const tokens = [];
  page.on('request', request => tokens.push(request.headers().authorization));
  await phone.open();
  await phone.tap(t('auth.welcome.explore'));
  await expect(phone.text('Where €100 saved with us works')).toBeVisible();
  await expect(phone.control('Social cooperation').first()).toContainText(
    '€34.00',
  );

  await phone.tap(/^Culture \d/);
  await expect(phone.text('in 968 loans')).toBeVisible();
  await phone.tap('The theatre bought by its audience');
  await expect(phone.text('Cooperativa Chi è di Scena')).toBeVisible();
  await expect(phone.text('Colle Sereno, Marche')).toBeVisible();
  await expect(phone.text('€275,000')).toBeVisible();
  await expect(page.locator('img:visible').first()).toHaveJSProperty(
    'naturalWidth',
    1080,
  );
  const shared = await phone.sharedFile(() => phone.tap('Share'));
  expect(String(shared.content)).toContain(
    'The theatre bought by its audience',
  );
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.tap('Branches and advisers');
  await expect(phone.text('Limpida Bari')).toBeVisible();
  await phone.tap('Advisers');
  await expect(phone.text('Limpida Bari')).toBeHidden();
  await phone.fill({ 'Search by city or name': 'FORLI ' });
  await expect(phone.text('44.2225, 12.0408')).toBeVisible();
  await expect(phone.text('Elena Sanna')).toBeHidden();
  await phone.tap('Back');

  await phone.tap('Contact us');
  await expect(phone.control('Fraud or a lost phone')).toContainText(
    '+39 049 000 0911',
  );
  await phone.tap('Back');
  await phone.tap('Back');
  await expect(phone.field(t('auth.signIn.customerCode'))).toBeVisible();
  expect(new Set(tokens)).toEqual(new Set([undefined]));
});

test('what the back office publishes appears in the app as plain text, and stays readable offline', async ({
  bank,
  phone,
}) => {
  const params = { id: 'from-the-back-office' };
  const markup = '<b>Not bold</b> <img src="x">';
  await bank.backoffice.call(backoffice.publishServiceNotice, {
    params,
    body: { tone: 'info', text: both('Branches close early on Friday.') },
  });
  await bank.backoffice.call(backoffice.publishArticle, {
    params,
    body: {
      title: both('News from the members’ meeting'),
      summary: both('What was decided.'),
      body: both(markup),
      category: 'ethicalFinance',
      imageBase64: artworkOf('two-questions'),
    },
  });

  await phone.signIn(await bank.newCustomer({ balanceCents: 421_860 }));
  await expect(phone.text('Branches close early on Friday.')).toBeVisible();
  await bank.backoffice.call(backoffice.withdrawServiceNotice, { params });

  await phone.tap('Impact');
  await expect(phone.text('Where your €4,218.60 works')).toBeVisible();
  await expect(phone.control('Social cooperation').first()).toContainText(
    '€1,434.32',
  );
  await phone.tap('News from the members’ meeting');
  await expect(phone.text(markup)).toBeVisible();
  await phone.tap('Back');

  // The oldest story is on no first page, so only opening it can have kept it.
  async function readForestStory(search) {
    await phone.tap('Search stories and articles');
    await phone.fill({ 'Search stories and articles': search });
    await phone.tap('A forest for those born');
    await expect(phone.text(/The tallest come up to the knee/)).toBeVisible();
  }
  await readForestStory('lagorai');
  await phone.setConditions({ offline: true });
  await phone.open();
  await phone.tap('Impact');
  await readForestStory('bark beetle');
});
