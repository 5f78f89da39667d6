import { expect, test, type Page } from '@playwright/test';
import {
  listAccessibilityViolations,
  openPhone,
  postNotification,
} from '../support/browserPhone';
import { createPhonePeNotification } from '../support/events';

async function postPayments(page: Page, paymentCount: number) {
  for (let rupees = 1; rupees <= paymentCount; rupees++) {
    await postNotification(page, createPhonePeNotification({ rupees }));
  }
}

test('the total shows UPI and cash apart and leaves credit out', async ({
  page,
}) => {
  await openPhone(page);
  await postNotification(page, createPhonePeNotification({ rupees: 250 }));
  await page.getByRole('button', { name: 'Add entry' }).click();
  await page.getByLabel('Amount').fill('40');
  await page.getByRole('button', { name: 'Received', exact: true }).click();
  await page.getByRole('button', { name: 'Add entry' }).click();
  await page.getByLabel('Amount').fill('500');
  await page.getByLabel('Party').fill('Meena');
  await page.getByRole('button', { name: /Add.*Meena/ }).click();
  await page.getByRole('button', { name: 'Gave credit' }).click();

  await expect(page.getByTestId('today-figures')).toHaveText(
    /UPI₹250.00Cash₹40.00Credit given₹500.00/
  );
  await expect(page.getByTestId('hero-amount')).toHaveText('₹290.00');
  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('the two latest payments show without scrolling', async ({ page }) => {
  await openPhone(page);
  await postPayments(page, 8);

  await expect(page.getByTestId('hero-amount')).toBeInViewport({ ratio: 1 });
  for (const name of ['₹8.00', '₹7.00']) {
    await expect(page.getByRole('button', { name })).toBeInViewport({
      ratio: 1,
    });
  }
});

test('the floating button does not cover the last row', async ({ page }) => {
  await openPhone(page);
  await postPayments(page, 8);
  const button = await page
    .getByRole('button', { name: 'Add entry' })
    .boundingBox();
  await page.getByTestId('row-list').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    const rowBottom = await page
      .getByRole('button', { name: '₹1.00' })
      .evaluate((element) => element.getBoundingClientRect().bottom);
    expect(rowBottom).toBeLessThanOrEqual(button?.y ?? 0);
  }).toPass();
});

test('Home rolls over at midnight', async ({ page }) => {
  const postedAt = Date.parse('2028-02-29T23:55+05:30');
  await page.clock.install({ time: postedAt });
  await openPhone(page);
  await postNotification(page, createPhonePeNotification({ postedAt }));
  await expect(page.getByTestId('hero-amount')).toHaveText('₹250.00');

  await page.clock.fastForward('05:00');

  await expect(page.getByTestId('hero-amount')).toHaveText('₹0.00');
  await expect(page.getByText('No payments yet today')).toBeVisible();
});
