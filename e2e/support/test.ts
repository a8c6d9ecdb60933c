import { test as baseTest, type BrowserContext } from '@playwright/test';

import { Phone } from './phone';

interface Fixtures {
  phone: Phone;
  /** A second device, with its own storage. */
  secondPhone: Phone;
}

export const test = baseTest.extend<Fixtures>({
  async phone({ context }, provide) {
    await provide(await Phone.create(context));
  },
  async secondPhone({ browser }, provide) {
    const context: BrowserContext = await browser.newContext();
    await provide(await Phone.create(context));
    await context.close();
  },
});

export { expect } from '@playwright/test';
