import { expect, test } from '@playwright/test';
import {
  listSpokenTexts,
  openPhone,
  postNotification,
} from '../support/browserPhone';
import { createPhonePeNotification } from '../support/events';

test.beforeEach(async ({ page }) => {
  await openPhone(page);
  await expect(page.getByText('No payments yet today')).toBeVisible();
});

test('acceptance 1: a PhonePe notification shows on Home and is spoken once', async ({
  page,
}) => {
  await postNotification(
    page,
    createPhonePeNotification({ text: '₹250 received from Ravi K' })
  );

  const row = page.getByRole('button', { name: /Ravi K/ });
  await expect(row).toContainText('₹250.00');
  await expect(row).toContainText('PhonePe');
  await expect(page.getByTestId('hero-amount')).toHaveText('₹250.00');
  expect(await listSpokenTexts(page)).toEqual([
    'Received rupees 250 from Ravi',
  ]);
});

test('acceptance 2: a repeat with the same reference adds no row and no alert', async ({
  page,
}) => {
  await postNotification(
    page,
    createPhonePeNotification({
      upiRef: '700811223344',
      postedAt: Date.now() - 90_000,
    })
  );
  await postNotification(
    page,
    createPhonePeNotification({ upiRef: '700811223344' })
  );
  await postNotification(
    page,
    createPhonePeNotification({ rupees: 5, payer: 'Asha' })
  );

  await expect(page.getByTestId('hero-amount')).toHaveText('₹255.00');
  await expect(page.getByRole('button', { name: /Ravi K/ })).toHaveCount(1);
  expect(await listSpokenTexts(page)).toEqual([
    'Received rupees 250 from Ravi',
    'Received rupees 5 from Asha',
  ]);
});

test('acceptance 3: a chat notification that mentions ₹500 is not recorded', async ({
  page,
}) => {
  await postNotification(page, {
    packageName: 'com.whatsapp',
    title: 'Payment received',
    text: '₹500 received from Sunil',
    postedAt: Date.now(),
  });
  expect(await listSpokenTexts(page)).toEqual([]);

  await page.reload();
  await expect(page.getByText('No payments yet today')).toBeVisible();
});

test('a recorded payment survives a reload', async ({ page }) => {
  await postNotification(page, createPhonePeNotification());
  await page.reload();

  await expect(page.getByTestId('hero-amount')).toHaveText('₹250.00');
});
