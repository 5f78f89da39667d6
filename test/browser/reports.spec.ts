import { expect, test, type Page } from '@playwright/test';
import { DAY_MS, HOUR_MS } from '../../src/utils/durations';
import {
  listAccessibilityViolations,
  openPhone,
  openTab,
  pickDate,
  postNotification,
  readSharedFile,
} from '../support/browserPhone';
import { createPhonePeNotification } from '../support/events';
import { readPdfLines } from '../support/pdfText';

const CURRENT_TIME = Date.parse('2027-01-08T15:00+05:30');
const PAYMENTS = [
  { rupees: 400, payer: 'Meena', ageMs: DAY_MS + HOUR_MS },
  { rupees: 600, payer: 'Imran', ageMs: DAY_MS },
  { rupees: 250, payer: 'Ravi K', ageMs: 3 * HOUR_MS },
  { rupees: '1,150.50', payer: 'Asha', ageMs: 2 * HOUR_MS },
  { rupees: '99.50', payer: 'Sunil', ageMs: HOUR_MS },
];

function getTotal(page: Page) {
  return page
    .getByText('Total received')
    .locator('..')
    .getByTestId('hero-amount');
}

test.beforeEach(async ({ page }) => {
  await openPhone(page, { state: { fixedTime: CURRENT_TIME } });
  await openTab(page, 'Reports');
  await expect(page.getByText('No payments on this day')).toBeVisible();
  for (const { ageMs, ...payment } of PAYMENTS) {
    await postNotification(
      page,
      createPhonePeNotification({ ...payment, postedAt: CURRENT_TIME - ageMs })
    );
  }
  await expect(getTotal(page)).toHaveText('₹1,500.00');
});

test("acceptance 5: today's bar is the sum of today's three payments", async ({
  page,
}) => {
  await expect(
    page.getByRole('radio', { name: 'Fri, 8 Jan 2027: ₹1,500.00, 3 payments' })
  ).toBeChecked();
  const getBarHeight = async (index: number) =>
    Number(
      await page
        .getByRole('radiogroup')
        .getByTestId('chart-bar')
        .nth(index)
        .getAttribute('height')
    );
  expect((await getBarHeight(-1)) / (await getBarHeight(-2))).toBeCloseTo(
    1500 / 1000
  );
  await expect(page.getByTestId('report-figure')).toHaveText([
    'Payments3',
    'Average payment₹500.00',
    'Credit given₹0.00',
  ]);
});

test("acceptance 7: the shared PDF's totals match the screen", async ({
  page,
}) => {
  const total = await getTotal(page).innerText();
  const figures = await page.getByTestId('report-figure').allInnerTexts();
  const [count, average, creditGiven] = figures.map((figure) =>
    figure.split('\n').at(-1)
  );

  await page.getByRole('button', { name: 'Export PDF' }).click();

  expect(
    readPdfLines(await readSharedFile(page))
      .flat()
      .slice(0, 8)
  ).toEqual([
    'Tulsi Kirana',
    'Payment report',
    '8 Jan 2027',
    'Total received UPI Cash Credit given',
    `${total} ${total} ₹0.00 ${creditGiven}`,
    'Payments Average payment PhonePe',
    `${count} ${average} ${total}`,
    'Received each day',
  ]);
});

test('tapping a bar selects its period', async ({ page }) => {
  await page.getByRole('radio', { name: /^Thu, 7 Jan/ }).click();

  await expect(getTotal(page)).toHaveText('₹1,000.00');
});

test('the arrows step to the previous week and back', async ({ page }) => {
  await page.getByRole('radio', { name: 'Week', exact: true }).click();
  await page.getByRole('button', { name: 'Previous week' }).click();
  await expect(page.getByText('No payments in this week')).toBeVisible();
  await page.getByRole('button', { name: 'Next week' }).click();

  await expect(getTotal(page)).toHaveText('₹2,500.00');
  await expect(page.getByRole('button', { name: 'Next week' })).toBeDisabled();
});

test('the calendar jumps to a distant period', async ({ page }) => {
  await page.getByRole('button', { name: /^Today/ }).click();
  await pickDate(page, '2024-02-29');

  await expect(
    page.getByRole('radio', { name: /^Thu, 29 Feb 2024/ })
  ).toBeChecked();
});

test('Reports has no accessibility violations', async ({ page }) => {
  expect(await listAccessibilityViolations(page)).toEqual([]);
});
