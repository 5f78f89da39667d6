import { expect, test } from '@playwright/test';

test.use({ viewport: { width: 1400, height: 900 } });

const getPhone = (page, name = 'counter') =>
  page.frameLocator(`iframe[title="${name} phone"]`);

test.beforeEach(({ page }) => page.goto('/'));

test('one click on the PhonePe sample shows the row and lists the sentence', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'PhonePe' }).click();

  await expect(
    getPhone(page).getByRole('button', { name: /Ravi K/ })
  ).toContainText('₹250.00');
  await expect(
    page.getByText('Said: Received rupees 250 from Ravi')
  ).toBeVisible();
});

test('every payment sample is detected', async ({ page }) => {
  const labels = ['PhonePe', 'Google Pay', 'Paytm', 'BHIM', 'Amazon Pay'];
  await page.getByLabel('Ringer').selectOption('silent');
  for (const name of labels) {
    await page.getByRole('button', { name }).click();
  }

  await expect(
    getPhone(page).getByText(`${labels.length} payments`, { exact: true })
  ).toBeVisible();
});

test('the second phone has its own store', async ({ page }) => {
  await page.getByRole('button', { name: 'Bank SMS' }).click();
  await expect(
    getPhone(page).getByText('1 payment', { exact: true })
  ).toBeVisible();
  await page.getByRole('button', { name: 'Open a second phone' }).click();

  await expect(
    getPhone(page, 'personal').getByText('No payments yet today')
  ).toBeVisible();
});
