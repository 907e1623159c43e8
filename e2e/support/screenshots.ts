import { join } from 'node:path';
import type { Page } from '@playwright/test';
import type { Language } from '../../domain/language';
import type { Phone } from './Phone';

const FOLDER = join(__dirname, '../../screenshots');
const TALLEST = 2600;

const USUAL = {
  width: 390,
  height: 844,
  dark: false,
  textScale: 1,
  whole: false,
};
const SMALL = { ...USUAL, width: 320, height: 640 };

const VARIANTS = {
  light: USUAL,
  dark: { ...USUAL, dark: true },
  'small-dark': { ...SMALL, dark: true },
  small: SMALL,
  whole: { ...USUAL, whole: true },
  'large-text': { ...USUAL, textScale: 2, whole: true },
};

/** All of them, or those that SCREENS names: `SCREENS=it-light,en-dark`. */
export const variantsFor = (language: Language) =>
  Object.entries(VARIANTS)
    .map(([name, look]) => ({ folder: `${language}-${name}`, look }))
    .filter(
      ({ folder }) => process.env.SCREENS?.split(',').includes(folder) ?? true,
    );

/** Leaves room for a status bar and a home bar, so that pictures show what would sit under them. */
export async function setSafeArea(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 44, bottom: 20 },
  });
}

const heightScrolledAway = () =>
  Math.max(
    0,
    ...[...document.querySelectorAll('div')]
      .filter(view => /auto|scroll/.test(getComputedStyle(view).overflowY))
      .filter(view => !view.closest('[aria-hidden=true]'))
      .map(view => view.scrollHeight - view.clientHeight),
  );

async function show(phone: Phone, look: typeof USUAL) {
  const { page } = phone;
  const { width, height, dark, textScale, whole } = look;
  await page.setViewportSize({ width, height });
  await phone.setSwitches({ textScale });
  // react-native-web can miss a change of theme that shares a frame with a resize.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.emulateMedia({ colorScheme: dark ? 'dark' : 'light' });
  await phone.waitUntilStill();
  if (!whole) return;
  const fullHeight = height + (await page.evaluate(heightScrolledAway));
  await page.setViewportSize({ width, height: Math.min(fullHeight, TALLEST) });
  await phone.waitUntilStill();
}

export async function capture(phone: Phone, language: Language, name: string) {
  for (const { folder, look } of variantsFor(language)) {
    await show(phone, look);
    await phone.page.screenshot({ path: join(FOLDER, folder, `${name}.png`) });
  }
  await show(phone, USUAL);
}
