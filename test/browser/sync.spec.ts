import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { HOUR_MS } from '../../src/utils/durations';
import {
  advanceTime,
  listAccessibilityViolations,
  openPhone,
  openTab,
  postNotification,
  updatePhoneState,
} from '../support/browserPhone';
import { createPhonePeNotification } from '../support/events';
import { startRealServer } from '../support/realServer';

// The real server process on PostgreSQL; codes arrive through a real SMTP exchange.
let server;
let email;

test.describe.configure({ mode: 'default' });
test.beforeAll(async () => {
  server = await startRealServer();
});
test.afterAll(() => server.stop());
test.beforeEach(() => {
  email = `${randomUUID()}@shop.example`;
});

const pressButton = (page, name) =>
  page.getByRole('button', { name }).last().click();

async function requestCode(page) {
  await page.route('**/api/**', (route) =>
    route.continue({
      url: route
        .request()
        .url()
        .replace(/^.*\/api/, server.url),
    })
  );
  await openPhone(page);
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign in to back up');
  await page.getByLabel('Mobile number or email').fill(email.toUpperCase());
  await pressButton(page, 'Send code');
  return server.readCode(email);
}

async function signIn(page) {
  const code = await requestCode(page);
  await page.getByLabel('6-digit code').fill(code);
  await expect(page.getByText(/^Last synced at/)).toBeVisible();
}

async function addCashEntry(page, amount) {
  await openTab(page, 'Home');
  await pressButton(page, 'Add entry');
  await page.getByLabel('Amount').fill(amount);
  await pressButton(page, 'Received');
  await expect(page.getByTestId('hero-amount')).toHaveText(`₹${amount}.00`);
}

test('acceptance 11: a manual entry on one phone appears on the other after a refresh', async ({
  page,
  browser,
}) => {
  const otherPage = await browser.newPage();
  await signIn(page);
  await signIn(otherPage);

  const push = page.waitForResponse('**/sync/push');
  await addCashEntry(page, '340');
  await push;
  await pressButton(otherPage, 'Back up now');
  await openTab(otherPage, 'Home');

  await expect(otherPage.getByTestId('hero-amount')).toHaveText('₹340.00');
  await otherPage.close();
});

test('acceptance 12: an entry made in airplane mode syncs when the network returns', async ({
  page,
  browser,
}) => {
  await signIn(page);
  const lastSynced = page.getByText(/^Last synced at/);
  const firstSyncText = await lastSynced.textContent();
  await updatePhoneState(page, { isAirplaneMode: true });
  await addCashEntry(page, '75');
  await openTab(page, 'Settings');
  await expect(
    page.getByText('1 record is waiting to be backed up')
  ).toBeVisible();

  await advanceTime(page, HOUR_MS);
  await updatePhoneState(page, { isAirplaneMode: false });

  await expect(page.getByText('Everything is backed up')).toBeVisible();
  await expect(lastSynced).not.toHaveText(firstSyncText);
  const otherPage = await browser.newPage();
  await signIn(otherPage);
  await openTab(otherPage, 'Home');
  await expect(otherPage.getByTestId('hero-amount')).toHaveText('₹75.00');
  await otherPage.close();
});

test('a wrong code is refused beside its field', async ({ page }) => {
  const code = await requestCode(page);
  await page
    .getByLabel('6-digit code')
    .fill(code === '000000' ? '111111' : '000000');

  await expect(page.getByRole('alert')).toContainText('That code is wrong');
  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('Home warns when the clock disagrees with the server', async ({
  page,
}) => {
  await signIn(page);
  await advanceTime(page, HOUR_MS);
  await pressButton(page, 'Back up now');
  await openTab(page, 'Home');

  await expect(
    page.getByText("This phone's date or time is wrong").first()
  ).toBeVisible();
});

test('signing out asks first and keeps the records', async ({ page }) => {
  await signIn(page);
  await postNotification(page, createPhonePeNotification());
  await pressButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('Sign out?');
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await pressButton(page, 'Sign out');

  await expect(page.getByText('Sign in to back up')).toBeVisible();
  await openTab(page, 'Home');
  await expect(page.getByTestId('hero-amount')).toHaveText('₹250.00');
});

test('a 401 returns to sign-in and keeps the records', async ({ page }) => {
  await signIn(page);
  await page.route('**/api/sync/**', (route) =>
    route.fulfill({ status: 401, json: { error: 'unauthorized' } })
  );
  await addCashEntry(page, '60');

  await expect(page.getByLabel('Mobile number or email')).toHaveValue(email);
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByTestId('hero-amount')).toHaveText('₹60.00');
});

test('Delete all data says so when the cloud copy could not be wiped', async ({
  page,
}) => {
  await signIn(page);
  await updatePhoneState(page, { isAirplaneMode: true });
  await pressButton(page, 'Delete all data');
  await page.getByRole('switch', { name: 'Delete the cloud copy too' }).click();
  await pressButton(page, 'Delete everything');

  await expect(
    page.getByText('The cloud copy could not be deleted')
  ).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('Delete all data with the cloud copy leaves nothing for another phone', async ({
  page,
  browser,
}) => {
  await signIn(page);
  await postNotification(page, createPhonePeNotification());
  await expect(page.getByText('Everything is backed up')).toBeVisible();
  await pressButton(page, 'Delete all data');
  await page.getByRole('switch', { name: 'Delete the cloud copy too' }).click();
  await pressButton(page, 'Delete everything');
  await expect(page.getByText('All data was deleted.')).toBeVisible();

  const otherPage = await browser.newPage();
  await signIn(otherPage);
  await openTab(otherPage, 'Home');
  await expect(otherPage.getByText('No payments yet today')).toBeVisible();
  await otherPage.close();
});

test('the app makes no request to a server while signed out', async ({
  page,
  baseURL,
}) => {
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await openPhone(page);
  await postNotification(page, createPhonePeNotification());
  for (const tab of ['Transactions', 'Ledger', 'Reports', 'Settings']) {
    await openTab(page, tab);
  }

  expect(
    requestedUrls.filter((url) => !url.startsWith(`${baseURL}/assets/`))
  ).toEqual([`${baseURL}/phone.html`]);
});
