import { expect, test, type Page } from '@playwright/test';
import {
  openPhone,
  openTab,
  postNotification,
  updatePhoneState,
} from '../support/browserPhone';
import { createPhonePeNotification } from '../support/events';

// Well below the 50 parties of the first page.
const MAX_MOUNTED_CARDS = 30;

// Unlike `page.getByText`, this locator also matches in a tab without focus.
const countPartyCards = (page: Page) =>
  page
    .locator('body')
    .getByText(/^(Owes you|You owe|Settled)$/)
    .count();

test.beforeEach(async ({ page }) => {
  await openPhone(page, { settings: { lockOn: true } });
  await page.evaluate(() =>
    window.loadSampleShop({ seed: 1, rowCount: 10, partyCount: 400 })
  );
  await openTab(page, 'Ledger');
  await expect(page.getByText('Owes you').first()).toBeVisible();
});

test('a list under another screen does not mount all its items', async ({
  page,
}) => {
  await page.getByText('Owes you').first().click();
  await expect(page.getByRole('button', { name: 'Remind' })).toBeVisible();
  await postNotification(page, createPhonePeNotification());

  expect(await countPartyCards(page)).toBeLessThan(MAX_MOUNTED_CARDS);
});

test('a list under the lock does not mount all its items', async ({ page }) => {
  await updatePhoneState(page, { isInForeground: false });
  await postNotification(page, createPhonePeNotification());

  expect(await countPartyCards(page)).toBeLessThan(MAX_MOUNTED_CARDS);
});

test('a background tab under another screen does not mount all its items', async ({
  page,
}) => {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await postNotification(page, createPhonePeNotification());

  expect(await countPartyCards(page)).toBeLessThan(MAX_MOUNTED_CARDS);
});

test('the ledger loads more parties as it scrolls', async ({ page }) => {
  await page.getByRole('radio', { name: 'Name' }).click();

  // Of the 400 sample names, those that start with Z come after the 300th.
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    expect(await page.getByText(/^Zoya /).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [50] });
});
