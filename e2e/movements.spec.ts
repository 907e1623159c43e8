import { customerWithHistory } from '../dev/testing/customerWithHistory';
import { startOfMonth } from '../domain/accounts/months';
import { addDays, romeDay } from '../domain/calendar/days';
import { expect, test } from './fixtures';

test('movements are scrolled, searched, filtered and exported', async ({
  bank,
  phone,
  page,
}) => {
  const today = romeDay(new Date());
  const customer = await customerWithHistory(bank, [
    [addDays(today, -400), 500_000, 'Eredità', 'Niccolò D’Angelo'],
    ...Array.from({ length: 70 }, (_, visit) => [
      addDays(today, -visit * 5),
      -1000 - visit,
      'Pagamento con carta',
      `Emporio ${visit}`,
      'groceries',
    ]),
  ]);
  const search = text => phone.fill({ 'Search name, purpose or amount': text });
  await phone.signIn(customer);
  await phone.tap('Available balance');

  await phone.tap('Copy IBAN');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    customer.iban,
  );

  await page.mouse.move(150, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(phone.text('Niccolò')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await expect(phone.text('Emporio 0')).toHaveCount(0);

  await phone.setConditions({ delayMs: 3000 });
  await Promise.all([page.waitForRequest(/search=emporio/), search('emporio')]);
  await phone.setConditions({});
  const [cancelled] = await Promise.all([
    page.waitForEvent('requestfailed'),
    search("eredita d'angelo"),
  ]);
  expect(cancelled.url()).toContain('search=emporio');
  await expect(phone.control('Niccolò')).toContainText('+€5,000.00');

  await phone.tap('Period');
  await phone.tap('Last 3 months');
  await expect(phone.text('No movements in this period')).toBeVisible();

  await phone.tap('Clear the search');
  await phone.tap('Amount');
  await phone.fill({ 'Lowest amount': '10,02', 'Highest amount': '10' });
  await phone.tap('Show movements');
  await expect(phone.text('below the lowest')).toBeVisible();
  await phone.fill({ 'Lowest amount': '0', 'Highest amount': '10.01' });
  await phone.tap('Show movements');
  await expect(page.getByRole('button', { name: /^Emporio/ })).toHaveCount(2);

  await phone.tap('Export movements');
  const csv = await phone.sharedFile(() => phone.tap('CSV spreadsheet'));
  expect(csv.content.toString().match(/Emporio \d+/g)).toEqual([
    'Emporio 0',
    'Emporio 1',
  ]);
  await phone.tap('Export movements');
  const pdf = await phone.sharedFile(() => phone.tap('PDF statement'));
  expect(pdf.content.toString()).toMatch(/^%PDF/);

  await phone.tap('Clear filters');
  await expect(phone.control(/^Emporio 2 /)).toBeVisible();

  await phone.control('Type').press('Enter');
  await page.getByRole('radio', { name: 'Money in' }).press('Space');
  await phone.control('Show movements').press('Enter');
  await expect(phone.control('Niccolò')).toBeVisible();
  await expect(phone.control(/^Money in$/)).toBeFocused();
});

test('a month’s category opens its movements', async ({ bank, phone }) => {
  const lastMonth = addDays(startOfMonth(romeDay(new Date())), -1);
  await phone.signIn(
    await customerWithHistory(bank, [
      [lastMonth, 100_000, 'Stipendio'],
      [lastMonth, -7500, 'Cena', 'Osteria', 'dining'],
      [lastMonth, -2500, 'Biglietto', 'Treno', 'transport'],
    ]),
  );
  await phone.tap('Money in and out');
  await expect(phone.text('No spending in this month')).toBeVisible();
  await phone.tap('Previous month');
  await expect(phone.control('Eating out')).toContainText('75.0%');
  await phone.tap('Eating out');
  await expect(phone.control('Osteria')).toBeVisible();
  await expect(phone.text('Treno')).toBeHidden();
  await phone.tap('Osteria');
  await expect(phone.text('Value date')).toBeVisible();
});

test('a list that is answered beneath another screen does not page through the whole history', async ({
  bank,
  phone,
  page,
  t,
}) => {
  const today = romeDay(new Date());
  await phone.signIn(
    await customerWithHistory(
      bank,
      Array.from({ length: 140 }, (_, gift) => [
        addDays(today, -gift),
        1000,
        `Regalo ${gift}`,
      ]),
    ),
  );
  let pages = 0;
  const held = [];
  await page.route(/accounts\/.+\/movements/, route =>
    ++pages === 1 ? held.push(route) : route.continue(),
  );
  await phone.tap('Available balance');
  await phone.field(t('accounts.list.search')).waitFor();
  await phone.tap(t('accounts.months.title'));
  await phone.waitUntilStill();
  await held[0].continue();
  await phone.settle();
  expect(pages).toBe(1);

  await phone.tap('Back');
  await expect(phone.control('Regalo 0')).toBeVisible();
  await page.mouse.move(150, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(phone.text('Regalo 139')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});
