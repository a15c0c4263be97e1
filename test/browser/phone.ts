import type { Browser, Locator, Page } from 'playwright-core';

import type { Worker } from '@domain/team';

import { issueSignInCode } from '../../server/src/auth/sign-in-codes';
import type { TestServer } from '../../server/test/test-server';

export const TEST_PIN = '2580';
export const DEFAULT_VIEWPORT = { width: 360, height: 640 };

const CONTROL_SELECTOR =
  ':is([role=button], [role=radio], [role=checkbox], [role=switch], [role=link])';

declare global {
  interface Window {
    spokenTexts: string[];
    voiceLanguages: string[];
  }
}

/** Runs in the page. Headless Chromium has no voices, so a fake records what would be spoken. */
function installServiceOverrides(clockOffsetMs: number): void {
  window.spokenTexts = [];
  window.voiceLanguages = ['en', 'sw'];
  window.kulaServiceOverrides = {
    clock: { now: () => new Date(Date.now() + clockOffsetMs) },
    speech: {
      findVoice: async (language) => (window.voiceLanguages.includes(language) ? language : null),
      speak: async (text) => void window.spokenTexts.push(text),
      stop: async () => undefined,
    },
  };
}

/** One installation of the app, in a browser profile of its own. */
export class Phone {
  /** Console errors, warnings and uncaught exceptions. A test fails if there are any. */
  readonly consoleProblems: string[] = [];
  tapCount = 0;

  private constructor(
    readonly page: Page,
    private readonly server: TestServer,
  ) {}

  static async open(
    browser: Pick<Browser, 'newContext'>,
    previewUrl: string,
    server: TestServer,
  ): Promise<Phone> {
    const context = await browser.newContext({
      viewport: DEFAULT_VIEWPORT,
      deviceScaleFactor: 2,
      timezoneId: 'Africa/Kampala',
      reducedMotion: 'reduce',
    });
    context.setDefaultTimeout(20_000);
    // Under tsx, a function that is sent to the page calls esbuild's name helper.
    await context.addInitScript('globalThis.__name = (value) => value');
    await context.addInitScript(installServiceOverrides, server.clock.now().getTime() - Date.now());
    const phone = new Phone(await context.newPage(), server);
    phone.page.on('pageerror', (error) => phone.consoleProblems.push(error.stack || error.message));
    phone.page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      // Chromium logs each failed request, and tests cause those on purpose.
      if (isProblem && !message.text().startsWith('Failed to load resource'))
        phone.consoleProblems.push(message.text());
    });
    await phone.page.goto(previewUrl);
    await phone.getControl('Sign in').waitFor();
    return phone;
  }

  /** Finds a control of the top screen or sheet by its accessible label. */
  getControl(label: string | RegExp): Locator {
    const labelled = this.page.getByLabel(label, { exact: true });
    return labelled.and(this.page.locator(CONTROL_SELECTOR)).filter({ visible: true }).last();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  /** Returns all visible text, for `expect.poll(() => phone.readScreen()).toContain(…)`. */
  readScreen(): Promise<string> {
    return this.page.locator('body').innerText();
  }

  getSpokenText(): Promise<string> {
    return this.page.evaluate(() => window.spokenTexts.join(' '));
  }

  async tap(...labels: (string | RegExp)[]): Promise<void> {
    for (const label of labels) {
      await this.getControl(label).click();
      this.tapCount += 1;
    }
  }

  tapDigits(digits: string): Promise<void> {
    return this.tap(...digits);
  }

  navigate(href: string): Promise<void> {
    return this.page.evaluate((target) => window.kula.router.push(target), href);
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.page.context().setOffline(!isOnline);
  }

  /** Syncs, and waits for the downloads and uploads that follow. */
  sync(): Promise<void> {
    return this.page.evaluate(async () => {
      const { syncEngine } = window.kula.sessionStore.getState().session!;
      await syncEngine.syncNow();
      await syncEngine.waitUntilIdle();
    });
  }

  async issueCode(worker: Worker): Promise<string> {
    return (await issueSignInCode(this.server.database, worker.id, this.server.clock.now())).code;
  }

  /** Skips the code and PIN screens, and ends on Home after the first sync's records arrive. */
  async signIn(worker: Worker): Promise<void> {
    await this.page.evaluate(
      async ({ code, pin }) => {
        const session = window.kula.sessionStore;
        await session.getState().signIn(code);
        await session.getState().session!.syncEngine.syncNow();
        await session.getState().setPin(pin);
      },
      { code: await this.issueCode(worker), pin: TEST_PIN },
    );
    await this.getControl('Settings').waitFor();
  }

  /** Kills and reopens the app, then enters the PIN. The page loads only while online. */
  async restart(): Promise<void> {
    await this.page.goto(new URL(this.page.url()).origin);
    await this.tapDigits(TEST_PIN);
    await this.getControl('Settings').waitFor();
  }
}
