import { expect, test, type Page } from '@playwright/test';
import { MINUTE_MS } from '../../src/utils/durations';
import {
  advanceTime,
  listAccessibilityViolations,
  listOutputs,
  listSpokenTexts,
  openPhone,
  openTab,
  postNotification,
  updatePhoneState,
} from '../support/browserPhone';
import { createPhonePeNotification } from '../support/events';

const getLockTitle = (page: Page) =>
  page.getByRole('heading', { name: 'Khanak is locked' });

const getLockSwitch = (page: Page) =>
  page.getByRole('switch', { name: 'App lock' });

async function openUnlocked(page: Page) {
  await openPhone(page, {
    settings: { lockOn: true, shopUpiId: 'tulsi@oksbi' },
  });
  await expect(page.getByText('No payments yet today')).toBeVisible();
}

async function openLocked(page: Page) {
  await openPhone(page, {
    settings: { lockOn: true },
    state: { authenticationResult: 'rejected' },
  });
  await expect(getLockTitle(page)).toBeVisible();
}

/** Returns after two minutes in the background, and cancels the prompt. */
async function resumeLocked(page: Page) {
  await updatePhoneState(page, {
    isInForeground: false,
    authenticationResult: 'rejected',
  });
  await advanceTime(page, 2 * MINUTE_MS);
  await updatePhoneState(page, { isInForeground: true });
  await expect(getLockTitle(page)).toBeVisible();
}

async function unlockApp(page: Page) {
  await updatePhoneState(page, { authenticationResult: 'success' });
  await page.getByRole('button', { name: 'Unlock' }).click();
}

/** Returns the drawn text followed by the accessibility tree. */
async function readExposedText(page: Page): Promise<string> {
  const body = page.locator('body');
  return (await body.innerText()) + (await body.ariaSnapshot());
}

test('acceptance 8: after two minutes in the background, records are hidden until unlock', async ({
  page,
}) => {
  await openUnlocked(page);
  await postNotification(page, createPhonePeNotification());
  await expect(page.getByText('Ravi K')).toBeVisible();

  await resumeLocked(page);

  expect(await readExposedText(page)).not.toMatch(/Ravi|250|Tulsi/);
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await unlockApp(page);
  await expect(page.getByText('Ravi K')).toBeVisible();
});

test('no record is left on screen for the first frame after a resume', async ({
  page,
}) => {
  await openUnlocked(page);
  await postNotification(page, createPhonePeNotification());
  await expect(page.getByText('Ravi K')).toBeVisible();

  await updatePhoneState(page, { isInForeground: false });

  expect(await readExposedText(page)).not.toMatch(/Ravi|250/);
});

test('a payment is spoken and recorded while the app is locked', async ({
  page,
}) => {
  await openLocked(page);

  await postNotification(page, createPhonePeNotification());

  expect(await listSpokenTexts(page)).toEqual([
    'Received rupees 250 from Ravi',
  ]);
  await unlockApp(page);
  await expect(page.getByText('Ravi K')).toBeVisible();
});

test('a return from a cancelled passcode screen does not prompt again', async ({
  page,
}) => {
  await openLocked(page);

  await resumeLocked(page);

  expect(await listOutputs(page, 'biometricPrompt')).toHaveLength(1);
});

test('an open sheet is hidden by the lock and returns with its text', async ({
  page,
}) => {
  await openUnlocked(page);
  await page.getByRole('button', { name: 'Collect', exact: true }).click();
  await page.getByRole('button', { name: 'UPI ID' }).click();
  const field = page.getByRole('textbox', { name: 'UPI ID' });
  await field.fill('tulsi.stores@');

  await resumeLocked(page);

  expect(await readExposedText(page)).not.toMatch(/tulsi|UPI ID/i);
  await unlockApp(page);
  await expect(field).toHaveValue('tulsi.stores@');
});

test('a lock turned on in Settings holds at the next launch', async ({
  page,
}) => {
  await openPhone(page);
  await openTab(page, 'Settings');

  await getLockSwitch(page).click();
  await expect(getLockSwitch(page)).toBeChecked();
  await updatePhoneState(page, { authenticationResult: 'rejected' });
  await page.reload();

  await expect(getLockTitle(page)).toBeVisible();
});

test('with no biometric enrolled, the switch leads to enrolment', async ({
  page,
}) => {
  await openPhone(page, { state: { isBiometricEnrolled: false } });
  await openTab(page, 'Settings');

  await getLockSwitch(page).click();
  await expect(page.getByText('Add a fingerprint first')).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await page.getByRole('button', { name: 'Open Settings' }).click();

  expect(await listOutputs(page, 'systemSettings')).toMatchObject([
    { page: 'biometricEnrollment' },
  ]);
  await expect(getLockSwitch(page)).not.toBeChecked();
});
