import { expect, type BrowserContext, type Page } from '@playwright/test';

import type { DevControls } from '@/dev/dev-controls';
import type { FakeSettings } from '@/dev/fakes/fake-settings';
import type { JournalSeed } from '@/dev/seed-journal';

export const TEST_NOW = '2027-01-19T08:00:00Z';

export interface LaunchOptions extends JournalSeed {
  /** An ISO instant that the clock runs on from, or `real`. The time zone is UTC. */
  now?: string;
  fakes?: Partial<FakeSettings>;
  /** Leaves the database empty, so that the app starts at Welcome. */
  isNewInstall?: boolean;
  /** Loads a demo history of this many dates that ends yesterday. */
  demoDayCount?: number;
}

/** One browser context with the app in it, which stands for one phone. */
export class Phone {
  constructor(readonly page: Page) {}

  static async create(context: BrowserContext): Promise<Phone> {
    const page = await context.newPage();
    // Fast Refresh would reload the app in the middle of a test when a source file changes.
    await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
    return new Phone(page);
  }

  async launchApp(options: LaunchOptions = {}): Promise<void> {
    const { now = TEST_NOW, fakes = {}, isNewInstall, demoDayCount, ...seed } = options;
    await this.page.goto('/');
    await expect(this.getButton('Keep it on this phone')).toBeVisible({ timeout: 120_000 });
    if (now !== 'real') await this.runControl('setClock', now);
    await this.runControl('setFakeSettings', fakes);
    if (isNewInstall) return;
    if (demoDayCount) await this.runControl('loadDemoHistory', demoDayCount);
    await this.runControl('seedJournal', seed);
    await expect(this.page.getByRole('tab', { name: 'Today' })).toBeVisible();
  }

  /** Kills the app and starts it again with the same stored data. */
  async restartApp(): Promise<void> {
    await this.page.reload();
  }

  /** Calls a function of the dev entry's `devControls` in the page. */
  runControl<Name extends keyof DevControls>(
    name: Name,
    ...parameters: Parameters<DevControls[Name]>
  ): Promise<Awaited<ReturnType<DevControls[Name]>>> {
    return this.page.evaluate(`devControls.${name}(...${JSON.stringify(parameters)})`);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Ignores the screens below the top one, which stay in the document. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async press(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    await this.page.getByRole(role, { name, exact: true }).click();
  }

  async typeText(label: string | RegExp, text: string) {
    await this.page.getByRole('textbox', { name: label }).fill(text);
  }
}
