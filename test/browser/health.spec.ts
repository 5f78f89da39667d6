import { expect, test, type Page } from '@playwright/test';
import {
  listAccessibilityViolations,
  listSpokenTexts,
  openPhone,
  openTab,
  postNotification,
  updatePhoneState,
} from '../support/browserPhone';
import { createPhonePeNotification } from '../support/events';
import { expectSystemSettingsOpened } from '../support/systemSettings';

async function openHealth(page: Page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /Health check/ }).click();
}

test('a dead listener recovers on foreground and records the missed payment', async ({
  page,
}) => {
  await openPhone(page);
  await expect(page.getByText('No payments yet today')).toBeVisible();
  await updatePhoneState(page, { isInForeground: false });
  await updatePhoneState(page, { isListenerAlive: false });
  await postNotification(page, createPhonePeNotification());
  await updatePhoneState(page, { isInForeground: true });

  await expect(page.getByTestId('hero-amount')).toHaveText('₹250.00');
  await expect(page.getByText('stopped listening')).toBeHidden();
});

test('a dead listener that does not recover is reported and can be restarted', async ({
  page,
}) => {
  await openPhone(page, {
    state: { isListenerAlive: false, canRebindListener: false },
  });
  await page.getByRole('button', { name: /stopped listening/ }).click();
  await expect(page.getByText('Payments may be missed')).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await updatePhoneState(page, { canRebindListener: true });
  await page.getByRole('button', { name: 'Start listening' }).click();

  await expect(page.getByText('You will hear the next payment')).toBeVisible();
});

test('a dead listener recovers while the app is locked', async ({ page }) => {
  await openPhone(page, {
    state: { isListenerAlive: false, authenticationResult: 'rejected' },
    settings: { lockOn: true },
  });
  await postNotification(page, createPhonePeNotification());

  await expect
    .poll(() => listSpokenTexts(page))
    .toEqual(['Received rupees 250 from Ravi']);
});

test('Home shows only the worst problem', async ({ page }) => {
  await openPhone(page, { state: { ringerMode: 'silent', volume: 0 } });
  await expect(page.getByText('silent or vibrate')).toBeVisible();
  await expect(page.getByText('The volume is too low')).toBeHidden();
  await updatePhoneState(page, { ringerMode: 'normal' });

  await expect(page.getByText('The volume is too low')).toBeVisible();
});

test('a Realme phone gets the battery steps for Oppo', async ({ page }) => {
  await openPhone(page, { state: { manufacturer: 'realme' } });
  await openHealth(page);
  await expect(page.getByText('Steps for Oppo, Realme')).toBeVisible();
  await page.getByRole('button', { name: 'Open background settings' }).click();

  await expectSystemSettingsOpened(page, 'autostart');
});

test('Health shows the last payment heard', async ({ page }) => {
  await openPhone(page);
  await openHealth(page);
  await expect(page.getByText('None in the last 7 days')).toBeVisible();
  await postNotification(page, createPhonePeNotification());

  await expect(page.getByText('Ravi K').filter({ visible: true })).toHaveCount(
    1
  );
});

test('the test announcement is spoken', async ({ page }) => {
  await openPhone(page);
  await openHealth(page);
  await page.getByRole('button', { name: 'Play a test announcement' }).click();

  await expect
    .poll(() => listSpokenTexts(page))
    .toEqual([expect.stringContaining('This is a test')]);
});

test('a muted test announcement names the cause', async ({ page }) => {
  await openPhone(page, { state: { ringerMode: 'silent' } });
  await openHealth(page);
  await page.getByRole('button', { name: 'Play a test announcement' }).click();

  await expect(page.getByRole('alert')).toContainText('silent or vibrate');
});
