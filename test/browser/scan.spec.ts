import { expect, test, type Page } from '@playwright/test';
import type { PhoneState } from '../../dev/standIns/phoneState';
import { MINUTE_MS } from '../../src/utils/durations';
import {
  advanceTime,
  listAccessibilityViolations,
  listOutputs,
  openPhone,
  updatePhoneState,
} from '../support/browserPhone';
import { showCodeToCamera } from '../support/qrImage';

const PAYEE_LINK = 'upi://pay?pa=nilgiri.dairy@oksbi&pn=Nilgiri%20Dairy';
const CODE = `${PAYEE_LINK}&am=100&cu=INR&sign=Zm9v+YmFy==`;

const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

const listChooserLinks = async (page: Page) =>
  (await listOutputs(page, 'upiChooser')).map(({ link }) => link);

async function openScanner(page: Page, state: Partial<PhoneState> = {}) {
  await openPhone(page, { state });
  await getButton(page, 'Scan & Pay').click();
}

async function scanCode(page: Page, code: string, state?: Partial<PhoneState>) {
  await openScanner(page, state);
  await showCodeToCamera(page, code);
}

test('acceptance 9: a denied camera shows an explanation and Open Settings', async ({
  page,
}) => {
  await openScanner(page, { permissionAnswer: 'denied' });

  await expect(page.getByText('Khanak needs the camera to scan')).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await getButton(page, 'Open Settings').click();
  expect(await listOutputs(page, 'systemSettings')).toMatchObject([
    { page: 'appDetails' },
  ]);
});

test('acceptance 10: Pay opens the UPI chooser with the scanned payee and ₹100', async ({
  page,
}) => {
  await scanCode(page, CODE);

  await expect(page.getByText('Nilgiri Dairy')).toBeVisible();
  await expect(page.getByText('nilgiri.dairy@oksbi')).toBeVisible();
  await expect(page.getByLabel('Amount')).toHaveValue('100.00');
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await getButton(page, 'Pay').click();
  expect(await listChooserLinks(page)).toEqual([CODE]);
});

test('the camera starts on return from Settings', async ({ page }) => {
  await openScanner(page, { cameraPermission: 'blocked' });
  await getButton(page, 'Open Settings').click();

  await updatePhoneState(page, { isInForeground: false });
  await updatePhoneState(page, {
    cameraPermission: 'granted',
    isInForeground: true,
  });

  await expect(page.getByTestId('camera')).toBeVisible();
});

test('the camera is off behind the payee sheet', async ({ page }) => {
  await scanCode(page, CODE);

  await expect(getButton(page, 'Pay')).toBeVisible();
  await expect(page.getByTestId('camera')).toHaveCount(0);
  await updatePhoneState(page, { cameraImage: null });
  await getButton(page, 'Close').click();
  await expect(page.getByTestId('camera')).toBeVisible();
});

test('the camera is off in the background', async ({ page }) => {
  await openScanner(page);
  await expect(page.getByTestId('camera')).toBeVisible();

  await updatePhoneState(page, { isInForeground: false });

  await expect(page.getByTestId('camera')).toHaveCount(0);
});

test('the camera is off behind the lock', async ({ page }) => {
  await openPhone(page, { settings: { lockOn: true } });
  await getButton(page, 'Scan & Pay').click();
  await expect(page.getByTestId('camera')).toBeVisible();

  await updatePhoneState(page, {
    isInForeground: false,
    authenticationResult: 'rejected',
  });
  await advanceTime(page, MINUTE_MS);
  await updatePhoneState(page, { isInForeground: true });

  await expect(getButton(page, 'Unlock')).toBeVisible();
  await expect(page.getByTestId('camera')).toHaveCount(0);
});

test('an edited amount is handed over without the signature', async ({
  page,
}) => {
  await scanCode(page, CODE);

  await page.getByLabel('Amount').fill('1,250.5');
  await getButton(page, 'Pay').click();

  expect(await listChooserLinks(page)).toEqual([
    `${PAYEE_LINK}&am=1250.50&cu=INR`,
  ]);
});

test("clearing the amount does not pay the code's amount", async ({ page }) => {
  await scanCode(page, CODE);

  await page.getByLabel('Amount').clear();
  await getButton(page, 'Pay').click();

  await expect(page.getByText('Enter the amount.')).toBeVisible();
  expect(await listChooserLinks(page)).toEqual([]);
});

test('a code in another currency offers no Pay button', async ({ page }) => {
  await scanCode(page, `${PAYEE_LINK}&am=20&cu=SGD`);

  await expect(page.getByText('This code is not in rupees')).toBeVisible();
  await expect(getButton(page, 'Pay')).toHaveCount(0);
});

test('another code shows "Not a UPI code" and scanning goes on', async ({
  page,
}) => {
  await scanCode(page, 'https://nilgiri.example/menu');

  await expect(page.getByText('Not a UPI code')).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await showCodeToCamera(page, CODE);
  await expect(page.getByText('Nilgiri Dairy')).toBeVisible();
});

test('Pay without a UPI app shows "No UPI app found"', async ({ page }) => {
  await scanCode(page, CODE, { hasUpiApp: false });

  await getButton(page, 'Pay').click();

  await expect(page.getByText('No UPI app found')).toBeInViewport();
});

test('the UPI ID can be copied after a hand-over', async ({ page }) => {
  await scanCode(page, CODE);

  await getButton(page, 'Pay').click();
  await getButton(page, 'Copy UPI ID').click();

  expect(await listOutputs(page, 'clipboard')).toMatchObject([
    { text: 'nilgiri.dairy@oksbi' },
  ]);
});

test('a hand-over is not recorded', async ({ page }) => {
  await scanCode(page, CODE);

  await getButton(page, 'Pay').click();
  await getButton(page, 'Done').click();

  const storedRows = await page.evaluate(async () => {
    const { store } = await window.phone.runtime.getServices();
    return store.read(({ connection }) =>
      connection.queryRows('SELECT id FROM transactions')
    );
  });
  expect(storedRows).toEqual([]);
});
