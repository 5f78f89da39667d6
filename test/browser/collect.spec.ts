import { expect, test, type Page } from '@playwright/test';
import {
  listAccessibilityViolations,
  openPhone,
  postNotification,
} from '../support/browserPhone';
import { createPhonePeNotification } from '../support/events';
import { readQrImage } from '../support/qrImage';

const SHOP_UPI_ID = 'tulsi@oksbi';
const SHOP_LINK = `upi://pay?pa=${SHOP_UPI_ID}&pn=Tulsi%20Kirana`;

const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

const getQrCode = (page: Page) => page.getByRole('img', { name: 'QR code' });

const scanScreen = async (page: Page) =>
  readQrImage(page, await getQrCode(page).screenshot());

async function openCollect(page: Page, shopUpiId = SHOP_UPI_ID) {
  await openPhone(page, { settings: { shopUpiId } });
  await getButton(page, 'Collect').click();
}

test('the code on screen pays the shop the typed amount', async ({ page }) => {
  await openCollect(page);

  await page.getByLabel('Amount').fill('₹ 99.5');

  expect(await scanScreen(page)).toBe(`${SHOP_LINK}&am=99.50&cu=INR`);
  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('the display stays on until Collect is closed', async ({ page }) => {
  const isKeptAwake = () =>
    page.evaluate(() => window.phone.getState().isKeptAwake);
  await openCollect(page);
  await expect.poll(isKeptAwake).toBe(true);

  await getButton(page, 'Back').click();

  await expect.poll(isKeptAwake).toBe(false);
});

test('an invalid amount withholds the code', async ({ page }) => {
  await openCollect(page);

  await page.getByLabel('Amount').fill('12,50');

  await expect(page.getByText('is in the wrong place')).toBeVisible();
  await expect(getQrCode(page)).toHaveCount(0);
});

test('a payment appears under the code with its payer and time', async ({
  page,
}) => {
  await openCollect(page);
  await expect(page.getByText('Waiting for payment')).toBeVisible();

  await postNotification(page, createPhonePeNotification());

  const row = page.getByRole('button', { name: /Ravi K/ });
  await expect(row).toContainText(/\d:\d\d [AP]M/);
  await expect(row).toBeInViewport({ ratio: 1 });
});

test('a doubtful payment leads to Review and is not listed', async ({
  page,
}) => {
  await openCollect(page);
  await expect(page.getByText('Waiting for payment')).toBeVisible();

  await postNotification(
    page,
    createPhonePeNotification({ rupees: '1,50,000' })
  );

  await expect(
    page.getByRole('button', { name: /1 message to review/ })
  ).toBeVisible();
  await expect(page.getByText('Waiting for payment')).toBeVisible();
});

test('with no UPI ID saved, Collect asks for it in place', async ({ page }) => {
  await openCollect(page, '');

  await page.getByLabel('UPI ID').fill(' Tulsi @OKSBI');
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await getButton(page, 'Show QR code').click();

  expect(await scanScreen(page)).toBe(`${SHOP_LINK}&cu=INR`);
});

test('going back asks before a typed UPI ID is discarded', async ({ page }) => {
  await openCollect(page, '');

  await page.getByLabel('UPI ID').fill('tulsi@');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(page.getByText('No payments yet today')).toBeVisible();
});

test('the UPI ID sheet names the cause when it refuses', async ({ page }) => {
  await openCollect(page);
  await getButton(page, 'UPI ID').click();

  await page
    .getByRole('textbox', { name: 'UPI ID' })
    .fill('tulsi@mail.example');
  await getButton(page, 'Save').click();

  await expect(page.getByText('looks like an email address')).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('saving an empty sheet removes the UPI ID', async ({ page }) => {
  await openCollect(page);
  await getButton(page, 'UPI ID').click();

  await page.getByRole('textbox', { name: 'UPI ID' }).clear();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Show QR code')).toBeVisible();
});
