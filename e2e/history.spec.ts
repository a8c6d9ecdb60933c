import { buildClosedDay } from '@/test/setup/build-day';

import { scrollToEnd } from './support/capture-state';
import type { Phone } from './support/phone';
import { expect, test } from './support/test';

async function swipeCalendar({ page }: Phone, startX: number, endX: number) {
  await page.mouse.move(startX, 300);
  await page.mouse.down();
  await page.mouse.move(endX, 300, { steps: 12 });
  await page.mouse.up();
}

test('a six-year-old day is four taps from Today', async ({ phone }) => {
  await phone.launchApp({ demoDayCount: 3650 });

  await phone.press('Calendar');
  await phone.press('January 2027, choose a month');
  await phone.press('January 2021');
  await phone.press(/^Tuesday 19 January,/);

  await expect(phone.getText('Tue 19 January 2021')).toBeVisible();
  await expect(phone.getButton('Delete this day')).toBeVisible();
});

test('a swipe to the right shows the previous month', async ({ phone }) => {
  await phone.launchApp({ demoDayCount: 42 });
  await phone.press('Calendar');
  await expect(phone.getButton('Previous month')).toBeEnabled();

  await swipeCalendar(phone, 90, 300);

  await expect(phone.getButton('December 2026, choose a month')).toBeVisible();
});

test('scrolling the journal loads pages up to the first day', async ({ phone }) => {
  const firstDay = buildClosedDay({ date: '2025-06-02', dayLine: 'The very first line.' });
  await phone.launchApp({ demoDayCount: 70, days: [firstDay] });
  await phone.press('Journal', 'tab');

  await expect(async () => {
    await scrollToEnd(phone);
    await expect(phone.getText(firstDay.dayLine)).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [100], timeout: 60_000 });
});

test('an edited answer is found by search after a restart', async ({ phone }) => {
  await phone.launchApp({ demoDayCount: 7 });
  await phone.press('Journal', 'tab');
  await phone.press(/^Monday 18 January/);
  await phone.press(/^What actually happened/);
  await phone.typeText('What actually happened today?', 'Crème brûlée, 100% worth it 🍮');
  await phone.press('Save');
  await expect(phone.getButton(/Crème brûlée/)).toBeVisible();

  await phone.restartApp();
  await phone.press('Journal', 'tab');
  await phone.typeText('Search your days', '🍮 100% BRULEE');

  await expect(phone.getText('Found in 1 day')).toBeVisible();
  await expect(phone.getText('brûlée')).toBeVisible();
});
