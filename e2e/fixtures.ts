import { test as base, expect } from '@playwright/test';
import type { TFunction } from 'i18next';
import { CHROMIUM_ARGS, chromiumPath } from '../dev/chromium';
import { BUILD_FOLDER } from '../dev/preview/buildPreview';
import { startPreview } from '../dev/preview/startPreview';
import { startTestBank, type TestBank } from '../dev/testing/testBank';
import type { Language } from '../domain/language';
import { createI18n } from '../src/i18n';
import { watchConsole } from './support/console';
import { createFakeCamera, type FakeCamera } from './support/fakeCamera';
import { Phone } from './support/Phone';

interface WorkerFixtures {
  /** Whether the bank holds the demo customers and content. */
  demo: boolean;
  language: Language;
  bank: TestBank;
  previewUrl: string;
  fakeCamera: FakeCamera;
}

interface TestFixtures {
  t: TFunction;
  phone: Phone;
  /** Must be empty when the test ends. A test that provokes one takes it out. */
  consoleProblems: string[];
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  demo: [false, { scope: 'worker', option: true }],
  language: ['en', { scope: 'worker', option: true }],

  bank: [
    async ({ demo }, use) => {
      const bank = await startTestBank({ demo });
      await use(bank);
      await bank.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  previewUrl: [
    async ({ bank }, use) => {
      const preview = await startPreview({
        port: 0,
        host: '127.0.0.1',
        serverUrl: bank.url,
        simulatorUrl: bank.simulator.url,
        buildFolder: BUILD_FOLDER,
      });
      await use(preview.url);
      await preview.stop();
    },
    { scope: 'worker' },
  ],

  fakeCamera: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    ({}, use, { project, workerIndex }) =>
      use(createFakeCamera(`${project.outputDir}/camera-${workerIndex}.y4m`)),
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ fakeCamera }, use) =>
      use({
        executablePath: chromiumPath(),
        args: [...CHROMIUM_ARGS, ...fakeCamera.chromiumArgs],
      }),
    { scope: 'worker' },
  ],

  baseURL: ({ previewUrl }, use) => use(previewUrl),

  locale: ({ language }, use) => use(language === 'it' ? 'it-IT' : 'en-GB'),

  t: ({ language }, use) => use(createI18n(language).t),

  consoleProblems: [
    async ({ context }, use) => {
      const problems = watchConsole(context);
      await use(problems);
      expect(problems, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],

  phone: async ({ page, bank, fakeCamera, language, t }, use) => {
    const phone = new Phone(page, { bank, fakeCamera, language, t });
    await phone.setConditions({});
    await use(phone);
  },
});

export { expect };
