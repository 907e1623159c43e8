import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { actAsCustomer, type Login } from '../../dev/actAsCustomer';
import type { Conditions } from '../../dev/networkConditions';
import { storesIn } from '../../dev/preview/device/stores';
import type { ScannableCode } from '../../dev/preview/sample';
import {
  BIOMETRIC_KEY,
  SWITCHES_KEY,
  type Switches,
} from '../../dev/preview/switches';
import type { Sms } from '../../dev/simulator/sms';
import { rememberSignIn } from '../../dev/testing/rememberSignIn';
import type { TestBank } from '../../dev/testing/testBank';
import type { Language } from '../../domain/language';
import type { FakeCamera } from './fakeCamera';
import { Touchscreen } from './Touchscreen';

interface Surroundings {
  bank: TestBank;
  fakeCamera: FakeCamera;
  language: Language;
  t: TFunction;
}

const BIOMETRIC_ANSWERS = ['recognise', 'fail', 'cancel'] as const;

/** The customer's phone: the app, and the SMS inbox, sensors and network around it. */
export class Phone extends Touchscreen {
  private switches: Partial<Switches> = { sensor: null };
  private number = '';
  private usedCode?: string;

  constructor(
    page: Page,
    private readonly around: Surroundings,
  ) {
    super(page);
  }

  /** Starts the app, or restarts it with all that it has saved. */
  async open(stored: Record<string, string> = {}) {
    await this.page.goto('/blank.html');
    await this.store({
      ...stored,
      [SWITCHES_KEY]: JSON.stringify(this.switches),
    });
    await this.page.goto('/app.html');
  }

  /** Signs in through the API and starts the app on Home. */
  async signIn(login: Login) {
    const { customerCode, password, phone } = login;
    const answer = await actAsCustomer(this.around.bank, {
      customerCode,
      password,
      phone,
    }).signIn();
    this.number = phone;
    await this.readCode();

    const stored = {};
    await rememberSignIn(storesIn(stored), answer, this.around.language);
    await this.open(stored);
    await this.waitForHome();
  }

  async signInByHand({ customerCode, password, phone }: Login) {
    const { t } = this.around;
    this.number = phone;
    if (this.page.url() === 'about:blank') await this.open();
    await this.fill({
      [t('auth.signIn.customerCode')]: customerCode,
      [t('auth.signIn.password')]: password,
    });
    await this.tap(t('common.continue'));
    await this.enterCode();
    await this.tap(t('auth.signIn.submit'));
    await this.waitForHome();
  }

  /** The latest SMS with a one-time code. */
  async lastSms() {
    const { items } = await this.around.bank.simulator.get<{ items: Sms[] }>(
      `/sms?to=${encodeURIComponent(this.number)}`,
    );
    return items.find(sms => sms.code);
  }

  /** Waits for a code that has not been read yet. */
  async readCode() {
    let code: string | undefined;
    await expect
      .poll(async () => (code = (await this.lastSms())?.code), 'a new SMS')
      .not.toBe(this.usedCode);
    this.usedCode = code;
    return code!;
  }

  /** Types the given code, or else the one just received. */
  async enterCode(code?: string) {
    const cells = this.page.locator('[autocomplete=one-time-code]:visible');
    await cells.waitFor();
    await this.settle();
    await cells.fill(code ?? (await this.readCode()));
  }

  goOffline() {
    return this.page.context().setOffline(true);
  }

  goOnline() {
    return this.page.context().setOffline(false);
  }

  /** Makes the server slow, failing or unreachable. `{}` puts it right. */
  async setConditions(data: Partial<Conditions>) {
    await this.page.request.put('/conditions', {
      data,
      failOnStatusCode: true,
    });
  }

  async setSwitches(changes: Partial<Switches>) {
    Object.assign(this.switches, changes);
    if (this.page.url() !== 'about:blank')
      await this.store({ [SWITCHES_KEY]: JSON.stringify(this.switches) });
  }

  answerBiometrics(answer: (typeof BIOMETRIC_ANSWERS)[number] = 'recognise') {
    return this.page
      .locator('dialog button')
      .nth(BIOMETRIC_ANSWERS.indexOf(answer))
      .click();
  }

  /** As on a phone, this voids the biometric key. */
  addFinger() {
    return this.page.evaluate(
      key => localStorage.removeItem(key),
      BIOMETRIC_KEY,
    );
  }

  /** Allows the camera and points it at some codes, or at a blank wall. */
  async showCamera(...codes: ScannableCode[]) {
    await this.around.fakeCamera.show(codes);
    await this.page.context().grantPermissions(['camera']);
  }

  /** Gives the file that the action shares. */
  async sharedFile(action: () => Promise<unknown>) {
    const [file] = await Promise.all([
      this.page.waitForEvent('download'),
      action(),
    ]);
    return {
      name: file.suggestedFilename(),
      content: await readFile(await file.path()),
    };
  }

  private async waitForHome() {
    await this.page.getByRole('tab', { name: 'Home' }).waitFor();
    await this.settle();
  }

  private store(entries: Record<string, string>) {
    return this.page.evaluate(pairs => {
      for (const [key, value] of pairs) {
        localStorage.setItem(key, value);
        dispatchEvent(new StorageEvent('storage', { key }));
      }
    }, Object.entries(entries));
  }
}
