import { expect, test } from '@playwright/test';
import {
  openPhone,
  openTab,
  postNotification,
  updatePhoneState,
} from '../support/browserPhone';
import { createPhonePeNotification } from '../support/events';

test.beforeEach(async ({ page }) => {
  await openPhone(page);
  await postNotification(page, createPhonePeNotification());
});

test('a store that will not open gives a message, and a retry finds every payment', async ({
  page,
}) => {
  await updatePhoneState(page, { storageFault: 'unreadable' });
  await page.reload();
  await expect(
    page.getByText('Khanak could not open your records')
  ).toBeVisible();
  await postNotification(page, createPhonePeNotification({ rupees: 7 }));

  await updatePhoneState(page, { storageFault: 'none' });
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByTestId('hero-amount')).toHaveText('₹257.00');
});

test('a crash in one screen gives a message and leaves the others working', async ({
  page,
}) => {
  await page.evaluate(() => {
    Object.defineProperty(window.phone.runtime.device, 'appVersion', {
      get() {
        throw new Error('Injected render failure');
      },
    });
  });
  await openTab(page, 'Settings');
  await expect(page.getByText('This screen stopped working')).toBeVisible();

  await openTab(page, 'Home');

  await expect(page.getByTestId('hero-amount')).toHaveText('₹250.00');
});
