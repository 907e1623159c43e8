import { expect, type Page, type Request } from '@playwright/test';

type Name = string | RegExp;

const CONTROL_ROLES = [
  'button',
  'tab',
  'link',
  'radio',
  'checkbox',
  'switch',
] as const;
const STILL_MS = 150;
// A spinner or a blinking caret never stops moving.
const LONGEST_MOTION_MS = 1000;

/** Finds things as a customer does: by name, and only on the screen in front. */
export class Touchscreen {
  private readonly openCalls = new Set<Request>();

  constructor(readonly page: Page) {
    page.on('request', call => {
      if (call.isNavigationRequest()) this.openCalls.clear();
      if (['xhr', 'fetch'].includes(call.resourceType()))
        this.openCalls.add(call);
    });
    page.on('requestfinished', call => this.openCalls.delete(call));
    page.on('requestfailed', call => this.openCalls.delete(call));
  }

  control(name: Name, { exact = false } = {}) {
    return CONTROL_ROLES.map(role =>
      this.page.getByRole(role, { name, exact }),
    ).reduce((any, next) => any.or(next));
  }

  field(label: Name) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'));
  }

  text(text: Name) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  /** Of several matches, prefers those in an open sheet, then an exact name, then the first. */
  async tap(name: Name) {
    let matches = this.control(name);
    await matches.first().waitFor();
    for (const preferred of [
      this.page.locator('dialog, [aria-modal=true]').last().locator('*'),
      this.control(name, { exact: true }),
    ]) {
      if (await matches.and(preferred).count())
        matches = matches.and(preferred);
    }
    await matches.first().click();
  }

  async fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values))
      await this.field(label).fill(value);
  }

  /** Answers the date picker that is open. */
  async pickDate(day: string) {
    const picker = this.page.locator('dialog');
    await picker.locator('input').fill(day);
    await picker.getByRole('button').first().click();
  }

  /** Waits until every call is answered and drawn. */
  async settle() {
    do {
      await expect
        .poll(() => [...this.openCalls].map(call => call.url()), {
          intervals: [25],
        })
        .toEqual([]);
      await this.waitUntilStill();
    } while (this.openCalls.size > 0);
  }

  waitUntilStill() {
    return this.page.evaluate(
      async ([stillMs, longestMs]) => {
        await document.fonts.ready;
        const start = performance.now();
        let changedAt = start;
        const changes = new MutationObserver(
          () => (changedAt = performance.now()),
        );
        changes.observe(document, {
          subtree: true,
          childList: true,
          attributes: true,
        });
        do {
          await new Promise(requestAnimationFrame);
          // React changes nothing until a transition is complete, but keeps the page busy.
          await scheduler.postTask(() => {}, { priority: 'background' });
        } while (
          performance.now() < Math.min(changedAt + stillMs, start + longestMs)
        );
        changes.disconnect();
      },
      [STILL_MS, LONGEST_MOTION_MS] as const,
    );
  }
}
