import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { Phone } from './phone';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../artifacts/screenshots');
const SETTLE_TIME_MS = 900;

const DEVICES = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  large: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
};

/** Sets the size and the safe areas. Call it before the app launches. */
export async function emulateDevice({ page }: Phone, name: keyof typeof DEVICES): Promise<void> {
  await page.setViewportSize(DEVICES[name].viewport);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: DEVICES[name].insets });
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // These rules are about keyboard use of a web page, which a phone does not have.
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
}

/** Saves `<width>/<name>.png`, and fails the test on a serious accessibility violation. */
export async function captureState({ page }: Phone, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_TIME_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, String(page.viewportSize()?.width), `${name}.png`),
    style: '[aria-label="Developer menu"] { display: none } * { outline: none !important }',
  });
  expect.soft(await listSeriousViolations(page), name).toEqual([]);
}

/** Scrolls each scroll view to its end. */
export async function scrollToEnd({ page }: Phone): Promise<void> {
  await page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
    }
  });
}

/** Returns readable text of exactly `length` characters. */
export function buildLongText(length: number): string {
  const sentence = 'A long morning with more on my mind than there is room to say here. ';
  return `${sentence
    .repeat(Math.ceil(length / sentence.length))
    .slice(0, length - 1)
    .replace(/ $/, 's')}.`;
}
