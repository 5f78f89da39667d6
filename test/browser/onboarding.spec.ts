import { expect, test, type Page } from '@playwright/test';
import type { PhoneState } from '../../dev/standIns/phoneState';
import {
  listAccessibilityViolations,
  openPhone,
  openTab,
  postNotification,
} from '../support/browserPhone';
import { createPhonePeNotification } from '../support/events';
import { createHourlyCredits } from '../support/smsInbox';
import {
  expectSystemSettingsOpened,
  updateStateInBackground,
} from '../support/systemSettings';

const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });
const getAccessBanner = (page: Page) =>
  page.getByRole('button', { name: /Notification access is off/ });

function openNewPhone(page: Page, state: Partial<PhoneState> = {}) {
  return openPhone(page, {
    settings: { isOnboarded: false, shopName: '' },
    state: {
      hasNotificationAccess: false,
      isForegroundServiceRunning: false,
      notificationsPermission: 'denied',
      smsPermission: 'denied',
      ...state,
    },
  });
}

async function openAccessStep(page: Page, state: Partial<PhoneState> = {}) {
  await openNewPhone(page, state);
  await getButton(page, 'Continue').click();
  await page.getByLabel('Shop name').press('Enter');
}

test('the first run leads through four accessible steps to Home', async ({
  page,
}) => {
  await openNewPhone(page, { inbox: createHourlyCredits(3, Date.now()) });
  await expect(page.getByText('Choose your language')).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await getButton(page, 'Continue').click();

  await page.getByLabel('Shop name').fill('  Meena   Stores ');
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await getButton(page, 'Continue').click();

  await getButton(page, 'Allow notification access').click();
  await expectSystemSettingsOpened(page, 'notificationAccess');
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await updateStateInBackground(page, { hasNotificationAccess: true });
  await getButton(page, 'Continue').click();

  await expect(getButton(page, 'Skip')).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await getButton(page, 'Allow').click();

  await expect(page.getByRole('alert')).toHaveText('3 payments added.');
  await expect(
    page.getByRole('heading', { name: 'Meena Stores' })
  ).toBeVisible();
  expect(await page.evaluate(() => window.phone.getState())).toMatchObject({
    isForegroundServiceRunning: true,
    notificationsPermission: 'granted',
  });
});

test('the chosen language is also the voice language', async ({ page }) => {
  await openNewPhone(page);
  await page.getByRole('radio', { name: 'मराठी' }).click();

  await expect(page.getByRole('radio', { name: 'मराठी' })).toBeChecked();
  expect(
    await page.evaluate(async () =>
      (await window.phone.runtime.getServices()).settings.getState()
    )
  ).toMatchObject({ language: 'mr', voiceLang: 'mr' });
});

test('going back a step keeps the typed shop name', async ({ page }) => {
  await openNewPhone(page);
  await getButton(page, 'Continue').click();
  await page.getByLabel('Shop name').fill('Meena Stores');
  await getButton(page, 'Back').click();
  await getButton(page, 'Continue').click();

  await expect(page.getByLabel('Shop name')).toHaveValue('Meena Stores');
});

test('skipping access and SMS leads to Home with the banner', async ({
  page,
}) => {
  await openAccessStep(page);
  await getButton(page, 'Not now').click();
  await getButton(page, 'Skip').click();

  await expect(getAccessBanner(page)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('denying SMS leads to Home', async ({ page }) => {
  await openAccessStep(page, { permissionAnswer: 'denied' });
  await getButton(page, 'Not now').click();
  await getButton(page, 'Allow').click();

  await expect(page.getByRole('alert')).toContainText('works without SMS');
  await expect(page.getByText('No payments yet today')).toBeVisible();
});

test('a build without SMS has no SMS step', async ({ page }) => {
  await openAccessStep(page, { smsPermission: 'unavailable' });
  await expect(page.getByText('Step 3 of 3')).toBeVisible();
  await getButton(page, 'Not now').click();

  await expect(page.getByText('No payments yet today')).toBeVisible();
});

test('a sideloaded app explains restricted settings', async ({ page }) => {
  await openAccessStep(page, { mayNeedRestrictedSettings: true });
  await expect(page.getByText('Allow restricted settings')).toBeVisible();
  await getButton(page, 'Open App info').click();

  await expectSystemSettingsOpened(page, 'appDetails');
});

test.describe('revoked access', () => {
  test('leaves the records reachable under a red banner', async ({ page }) => {
    await openPhone(page);
    await postNotification(page, createPhonePeNotification());
    await updateStateInBackground(page, { hasNotificationAccess: false });
    await expect(getButton(page, 'Allow notification access')).toBeVisible();
    expect(await listAccessibilityViolations(page)).toEqual([]);
    await getButton(page, 'See my records').click();

    await expect(page.getByTestId('hero-amount')).toHaveText('₹250.00');
    await expect(getAccessBanner(page)).toHaveCSS(
      'background-color',
      'rgb(255, 107, 107)'
    );
  });

  test('returns to the access step each time', async ({ page }) => {
    await openPhone(page, { state: { hasNotificationAccess: false } });
    await getButton(page, 'See my records').click();
    await expect(getAccessBanner(page)).toBeVisible();
    await updateStateInBackground(page, { hasNotificationAccess: true });
    await expect(getAccessBanner(page)).toBeHidden();
    await updateStateInBackground(page, { hasNotificationAccess: false });

    await expect(getButton(page, 'See my records')).toBeVisible();
  });

  test('keeps the text typed in an open sheet', async ({ page }) => {
    await openPhone(page);
    await openTab(page, 'Settings');
    await page.getByRole('button', { name: /Shop name/ }).click();
    await page.getByLabel('Shop name').fill('Meena Stores');
    await updateStateInBackground(page, { hasNotificationAccess: false });
    await getButton(page, 'See my records').click();

    await expect(page.getByLabel('Shop name')).toHaveValue('Meena Stores');
  });
});
