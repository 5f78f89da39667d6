import { expect, test } from '@playwright/test';
import {
  openPhone,
  openTab,
  postNotification,
  updatePhoneState,
} from '../support/browserPhone';
import { createPhonePeNotification } from '../support/events';

const MAX_MOUNTED_CARDS = 60;

const countPartyCards = (page) =>
  page.getByText(/^(Owes you|You owe|Settled)$/).count();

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
