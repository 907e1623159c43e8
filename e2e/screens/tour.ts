import { basename } from 'node:path';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { TestBank } from '../../dev/testing/testBank';
import { LANGUAGES, type Language } from '../../domain/language';
import { expect, test } from '../fixtures';
import { checkAccessibility } from '../support/accessibility';
import type { Phone } from '../support/Phone';
import { capture, setSafeArea, variantsFor } from '../support/screenshots';

interface TourTools {
  page: Page;
  phone: Phone;
  bank: TestBank;
  language: Language;
  t: TFunction;
  /** `loading` takes the screen as it is, with its calls unanswered. */
  shot(name: string, options?: { loading?: boolean }): Promise<void>;
}

// Tours change the demo data, so each language has workers, and banks, of its own.
const testsByLanguage = LANGUAGES.map(language => ({
  language,
  inLanguage: test.extend({
    language: [language, { scope: 'worker' }],
    demo: [true, { scope: 'worker' }],
  }),
}));

/** A walk through screens. At each `shot`, `npm run screens` takes pictures and `npm test` runs axe. */
export function tour(title: string, walk: (tools: TourTools) => Promise<void>) {
  for (const { language, inLanguage } of testsByLanguage) {
    if (variantsFor(language).length === 0) continue;

    inLanguage(
      `tour: ${title} @${language}`,
      async ({ page, phone, bank, t }, info) => {
        info.slow();
        const area = basename(info.titlePath[0]!, '.screens.ts');
        const shot: TourTools['shot'] = async (name, { loading } = {}) => {
          await (loading ? phone.waitUntilStill() : phone.settle());
          await expect(page.getByTestId('still-loading')).toHaveCount(0);
          await (info.project.name === 'screens'
            ? capture(phone, language, `${area}-${name}`)
            : checkAccessibility(phone, name));
        };
        await setSafeArea(page);
        await walk({ page, phone, bank, language, t, shot });
      },
    );
  }
}
