import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import type { Phone } from './Phone';

const WCAG_A_AND_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function expectClean(axe: AxeBuilder, label: string) {
  // The app has no frames, so axe needs no second page to gather results in.
  const { violations } = await axe.setLegacyMode().analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
  expect.soft(found, `axe on ${label}`).toEqual([]);
}

export async function checkAccessibility(phone: Phone, name: string) {
  const { page } = phone;
  const axe = () =>
    new AxeBuilder({ page }).options({ resultTypes: ['violations'] });
  await expectClean(axe().withTags(WCAG_A_AND_AA), name);

  await page.emulateMedia({ colorScheme: 'dark' });
  await phone.waitUntilStill();
  // A theme changes nothing but colours.
  await expectClean(
    axe().withRules(['color-contrast', 'link-in-text-block']),
    `${name}, dark`,
  );
  await page.emulateMedia({ colorScheme: 'light' });
}
