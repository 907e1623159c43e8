import { startCannedApi } from '../dev/canned/startCannedApi';
import { BUILD_FOLDER } from '../dev/preview/buildPreview';
import { startPreview } from '../dev/preview/startPreview';
import { test as base, expect } from './fixtures';
import { AUTHORISE_BUTTON, fillOwnTopUp } from './support/payments';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  baseURL: async ({}, use) => {
    const anyPort = { host: '127.0.0.1', port: 0 };
    const api = await startCannedApi(anyPort);
    const preview = await startPreview({
      ...anyPort,
      serverUrl: api.url,
      simulatorUrl: api.url,
      buildFolder: BUILD_FOLDER,
    });
    await use(preview.url);
    await preview.stop();
    await api.stop();
  },
});

test('on the canned API, any login gets in and a top-up goes through', async ({
  phone,
  t,
}) => {
  await phone.open();
  await phone.fill({ 'Customer code': '12121212', Password: 'anything' });
  await phone.tap('Continue');
  await phone.enterCode('000000');
  await phone.tap('Sign in');
  await expect(phone.text(/Giulia/)).toBeVisible();

  await fillOwnTopUp({ phone, t });
  await phone.tap('Continue');
  await phone.enterCode('000000');
  await phone.tap(AUTHORISE_BUTTON);
  await expect(phone.text('Top-up executed')).toBeVisible();
});
