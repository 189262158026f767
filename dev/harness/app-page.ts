import type { CDPSession, Page } from 'playwright-core';

import type { PreviewHandle } from '../preview/preview-handle';

const LAUNCH_TIMEOUT_MS = 60_000;
const QUIET_PERIOD_MS = 120;
const SETTLE_TIMEOUT_MS = 3000;

type Role = Parameters<Page['getByRole']>[0];
type HandleMethods = Omit<PreviewHandle, 'platform' | 'services'>;

/** The app in one page. Each action resolves after the screen has settled. */
export class AppPage {
  /** The console errors and warnings and the uncaught exceptions so far. */
  readonly consoleProblems: string[] = [];
  /** The URLs of the network requests since the launch finished. */
  readonly requestUrls: string[] = [];

  constructor(
    readonly page: Page,
    readonly session: CDPSession,
  ) {
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) this.consoleProblems.push(message.text());
    });
    page.on('pageerror', (error) => this.consoleProblems.push(error.stack ?? error.message));
    page.on('request', (request) => {
      if (!/^(blob|data):/.test(request.url())) this.requestUrls.push(request.url());
    });
  }

  /** Takes effect in full at the next launch, as on a phone. */
  async setTimeZone(timezoneId: string): Promise<void> {
    await this.session.send('Emulation.setTimezoneOverride', { timezoneId });
  }

  async launch(url: string): Promise<void> {
    await this.page.goto(url, { timeout: LAUNCH_TIMEOUT_MS });
    await this.page.waitForFunction(
      () => window.preview?.platform.device.isSplashScreenHidden || document.querySelector('pre'),
      undefined,
      { timeout: LAUNCH_TIMEOUT_MS },
    );
    this.assertNoConsoleProblems();
    await this.waitUntilSettled();
    this.requestUrls.length = 0;
  }

  /** Starts a new process at `path` with the current data, files, settings and clock. */
  async relaunch(path = '/'): Promise<void> {
    await this.callPreview('saveSnapshot');
    await this.launch(new URL(path, this.page.url()).href);
  }

  /** Waits until the DOM stops changing and no image or PDF page is loading, for at most 3 s. */
  async waitUntilSettled(): Promise<void> {
    await this.page.evaluate(
      async ({ quietPeriodMs, timeoutMs }) => {
        const deadline = performance.now() + timeoutMs;
        let hasChanged = true;
        const observer = new MutationObserver(() => (hasChanged = true));
        observer.observe(document, { subtree: true, childList: true, attributes: true });
        while (hasChanged && performance.now() < deadline) {
          hasChanged =
            [...document.images].some((image) => !image.complete) ||
            document.querySelector(':is(canvas, [role=document])[aria-busy=true]') !== null;
          await new Promise((resolve) => setTimeout(resolve, quietPeriodMs));
          await new Promise(requestAnimationFrame);
        }
        observer.disconnect();
      },
      { quietPeriodMs: QUIET_PERIOD_MS, timeoutMs: SETTLE_TIMEOUT_MS },
    );
  }

  /** Calls a method of `window.preview`, such as `callPreview('setClock', '2027-01-21T20:00')`. */
  async callPreview<Name extends keyof HandleMethods>(
    name: Name,
    ...args: Parameters<HandleMethods[Name]>
  ): Promise<void> {
    await this.page.evaluate(
      (call) => Reflect.apply(window.preview[call.name], undefined, call.args),
      { name: name as keyof HandleMethods, args: args as unknown[] },
    );
    await this.waitUntilSettled();
  }

  /** A string `name` must equal the spoken label. The last match wins: a sheet is on top. */
  async pressControl(role: Role, name: string | RegExp): Promise<void> {
    await this.page.getByRole(role, { name, exact: true }).last().click();
    await this.waitUntilSettled();
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.pressControl('button', name);
  }

  async typeText(label: string | RegExp, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
    await this.waitUntilSettled();
  }

  /** Confirms a `YYYY-MM-DD` or `HH:mm` value in the open date or time picker. */
  async pickValue(value: string): Promise<void> {
    await this.page.getByLabel('Picker value').fill(value);
    await this.pressButton('Done');
  }

  /** Rejects unless `text` becomes visible. A string matches as a case-insensitive substring. */
  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  assertNoConsoleProblems(): void {
    if (this.consoleProblems.length > 0) {
      throw new Error(`The page logged errors or warnings:\n${this.consoleProblems.join('\n')}`);
    }
  }
}
