import { expect, test, type Page } from '@playwright/test';
import {
  listAccessibilityViolations,
  listOutputs,
  openPhone,
  openTab,
  postNotification,
} from '../support/browserPhone';
import { createPhonePeNotification } from '../support/events';
import { expectSystemSettingsOpened } from '../support/systemSettings';

async function typeShopName(page: Page, name: string) {
  await page.getByRole('button', { name: /Shop name/ }).click();
  await page.getByLabel('Shop name').fill(name);
}

async function selectVoiceLanguage(page: Page, name: string) {
  await page.getByRole('button', { name: /Voice language/ }).click();
  await page.getByRole('radio', { name }).click();
}

test.beforeEach(async ({ page }) => {
  await openPhone(page, { state: { installedVoices: ['en', 'hi'] } });
  await openTab(page, 'Settings');
});

test('with sound off, a payment is spoken without a chime', async ({
  page,
}) => {
  await page.getByRole('switch', { name: /^Sound/ }).click();
  await postNotification(page, createPhonePeNotification());

  expect(await listOutputs(page, 'chime')).toHaveLength(0);
  expect(await listOutputs(page, 'speech')).toHaveLength(1);
});

test('with voice off, a payment only chimes', async ({ page }) => {
  await page.getByRole('switch', { name: /^Voice/ }).click();
  await postNotification(page, createPhonePeNotification());

  expect(await listOutputs(page, 'chime')).toHaveLength(1);
  expect(await listOutputs(page, 'speech')).toHaveLength(0);
});

test('a missing voice falls back to English and offers its install', async ({
  page,
}) => {
  await selectVoiceLanguage(page, 'தமிழ்');
  await page.getByRole('button', { name: 'Install the voice' }).click();
  await expectSystemSettingsOpened(page, 'voiceInstaller');
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await postNotification(page, createPhonePeNotification());

  expect(await listOutputs(page, 'speech')).toMatchObject([{ language: 'en' }]);
});

test('a new shop name shows on Home after a reload', async ({ page }) => {
  await typeShopName(page, 'मीना <Stores> & Sons');
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.reload();

  await expect(
    page.getByRole('heading', { name: 'मीना <Stores> & Sons' })
  ).toBeVisible();
});

test('a shop name past the limit is refused', async ({ page }) => {
  await typeShopName(page, 'a'.repeat(121));
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('alert')).toContainText('longer than 120');
});

test('closing the sheet asks before it discards a typed name', async ({
  page,
}) => {
  await typeShopName(page, 'Meena Stores');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Shop name')).toHaveValue('Meena Stores');
});

test('a saved UPI ID shows in its row', async ({ page }) => {
  const row = page.getByRole('button', { name: /^UPI ID/ });
  await row.click();
  await page.getByRole('textbox').fill('meenastores@okaxis');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(row).toContainText('meenastores@okaxis');
});
