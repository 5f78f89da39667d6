import { expect, test, type Page } from '@playwright/test';
import {
  addToInbox,
  listAccessibilityViolations,
  listSpokenTexts,
  openPhone,
  openTab,
  postNotification,
} from '../support/browserPhone';
import { createBankSms, createPhonePeNotification } from '../support/events';
import { createHourlyCredits } from '../support/smsInbox';
import { expectSystemSettingsOpened } from '../support/systemSettings';

async function runImport(page: Page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Import now' }).click();
}

test('acceptance 4: an imported SMS with the same reference is merged', async ({
  page,
}) => {
  const upiRef = '700811223344';
  await openPhone(page);
  await postNotification(page, createPhonePeNotification({ upiRef }));
  await addToInbox(page, [createBankSms({ upiRef })]);
  await runImport(page);

  await expect(page.getByText(/^1 SMS merged/)).toBeVisible();
  await openTab(page, 'Home');
  await expect(page.getByTestId('hero-amount')).toHaveText('₹250.00');
  await expect(page.getByRole('button', { name: /Ravi K/i })).toHaveText([
    /PhonePe/,
  ]);
  expect(await listSpokenTexts(page)).toHaveLength(1);
});

test('denied SMS shows the way to the phone settings', async ({ page }) => {
  await openPhone(page, {
    state: { smsPermission: 'denied', permissionAnswer: 'blocked' },
  });
  await runImport(page);
  await expect(page.getByRole('alert')).toContainText('SMS is not allowed');
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await page.getByRole('button', { name: 'Open Settings' }).click();

  await expectSystemSettingsOpened(page, 'appDetails');
});

test('notifications are recorded with SMS denied', async ({ page }) => {
  await openPhone(page, { state: { smsPermission: 'blocked' } });
  await postNotification(page, createPhonePeNotification());

  await expect(page.getByTestId('hero-amount')).toHaveText('₹250.00');
  await expect(page.getByText('SMS backup is off')).toBeHidden();
});

test('an interrupted import resumes', async ({ page }) => {
  await openPhone(page, {
    state: {
      smsPermission: 'denied',
      inbox: createHourlyCredits(1050, Date.now()),
      inboxPagesBeforeFailure: 1,
    },
  });
  await runImport(page);
  await expect(
    page.getByText('The import stopped before the end. 1,000 payments added.')
  ).toBeVisible();
  await page.getByRole('button', { name: 'Resume import' }).click();

  await expect(page.getByText(/^1,050 payments added/)).toBeVisible();
});
