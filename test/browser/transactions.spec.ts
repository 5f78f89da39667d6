import { expect, test, type Page } from '@playwright/test';
import { DAY_MS } from '../../src/utils/durations';
import {
  listAccessibilityViolations,
  openPhone,
  openTab,
  pickDate,
  postNotification,
  updatePhoneState,
} from '../support/browserPhone';
import { createPhonePeNotification } from '../support/events';

const NOW = Date.parse('2028-04-01T15:00+05:30');

const findVisible = (page: Page, testId: string) =>
  page.locator(`[data-testid="${testId}"]:not([aria-hidden="true"] *)`);
const findButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name });

async function chooseOption(
  page: Page,
  chipLabel: string,
  optionLabel: string
) {
  await findButton(page, chipLabel).click();
  await page.getByRole('radio', { name: optionLabel }).click();
}

async function swipeRow(page: Page, name: string, distance: number) {
  const top = await findButton(page, name).evaluate(
    (element) => element.getBoundingClientRect().top
  );
  await page.mouse.move(320, top + 50);
  await page.mouse.down();
  await page.mouse.move(320 - distance, top + 50, { steps: 10 });
  await page.mouse.up();
}

test.beforeEach(async ({ page }) => {
  await openPhone(page, { state: { fixedTime: NOW } });
  await openTab(page, 'Transactions');
  await expect(page.getByText('No transactions yet')).toBeVisible();
});

test.describe('with payments on three days', () => {
  test.beforeEach(async ({ page }) => {
    for (const [payer, rupees, daysAgo] of [
      ['Ravi K', 1250, 5],
      ['Asha Patil', 40, 1],
      ['Ravi K', 60, 1],
      ['Ravi K', 7, 0],
    ] as const) {
      await postNotification(
        page,
        createPhonePeNotification({
          payer,
          rupees,
          postedAt: NOW - daysAgo * DAY_MS,
        })
      );
    }
    await expect(findVisible(page, 'match-total')).toContainText('₹1,357.00');
  });

  test('each day has its total', async ({ page }) => {
    await expect
      .poll(async () =>
        (await findVisible(page, 'day-heading').allTextContents()).sort()
      )
      .toEqual(['Mon, 27 Mar 2028₹1,250.00', 'Today₹7.00', 'Yesterday₹100.00']);
  });

  test('dates, app and search combine', async ({ page }) => {
    await chooseOption(page, 'All dates', 'Last year');
    await chooseOption(page, 'All apps', 'PhonePe');
    await page.getByRole('textbox').fill(' RAVI ');

    await expect(findVisible(page, 'match-total')).toContainText(
      '2 payments₹1,310.00'
    );
    await expect(findVisible(page, 'transaction-card')).toHaveCount(2);
  });

  test('custom dates include both days', async ({ page }) => {
    await findButton(page, 'All dates').click();
    await findButton(page, /^From/).click();
    await pickDate(page, '2028-03-27');
    await findButton(page, /^To /).click();
    await pickDate(page, '2028-03-31');
    await findButton(page, 'Use these dates').click();

    await expect(findVisible(page, 'match-total')).toContainText('₹1,350.00');
  });

  test('a filter with no match offers to show everything', async ({ page }) => {
    await chooseOption(page, 'All apps', 'Paytm');
    await findButton(page, 'Show everything').click();

    await expect(findVisible(page, 'match-total')).toContainText('₹1,357.00');
  });

  test('a swipe deletes a row and Undo restores it', async ({ page }) => {
    await swipeRow(page, '₹7.00', 250);
    await expect(findVisible(page, 'match-total')).toContainText('₹1,350.00');

    await findButton(page, 'Undo').click();
    await expect(findButton(page, '₹7.00')).toBeInViewport({ ratio: 1 });
  });

  test('a short swipe deletes nothing', async ({ page }) => {
    await swipeRow(page, '₹7.00', 90);

    await expect(findButton(page, '₹7.00')).toBeInViewport({ ratio: 1 });
    await expect(findVisible(page, 'match-total')).toContainText('₹1,357.00');
  });

  test('a failed delete is reported and the row stays', async ({ page }) => {
    await updatePhoneState(page, { storageFault: 'diskFull' });
    await swipeRow(page, '₹7.00', 250);

    await expect(page.getByRole('alert')).toContainText('storage is full');
    await expect(findButton(page, '₹7.00')).toBeInViewport({ ratio: 1 });
  });

  test('the list and its sheets are accessible', async ({ page }) => {
    expect(await listAccessibilityViolations(page)).toEqual([]);
    for (const chipLabel of ['All dates', 'All apps']) {
      await findButton(page, chipLabel).click();
      expect(await listAccessibilityViolations(page)).toEqual([]);
      await findButton(page, 'Close').click();
    }
  });
});

test.describe('with more rows than the list holds at once', () => {
  const ROW_COUNT = 230;

  const scrollList = (page: Page, distance: number) =>
    findVisible(page, 'row-list').evaluate(
      (list, top) => list.scrollBy({ top }),
      distance
    );

  function scrollToOldestDay(page: Page) {
    return expect(async () => {
      await scrollList(page, 20_000);
      await expect(
        page
          .getByText('Mon, 27 Mar 2028')
          .or(page.getByText('Sun, 26 Mar 2028'))
      ).not.toHaveCount(0, { timeout: 500 });
    }).toPass();
  }

  test.beforeEach(async ({ page }) => {
    await page.evaluate(
      (rowCount) =>
        window.loadSampleShop({
          seed: 5,
          rowCount,
          partyCount: 3,
          rowsPerDay: 40,
        }),
      ROW_COUNT
    );
    await expect(findVisible(page, 'match-total')).toBeVisible();
  });

  test('scrolling down and back up shows every row', async ({ page }) => {
    for (const distance of [450, -450]) {
      const seenRows = new Set<string>();
      async function scrollAndCountRows(): Promise<number> {
        const texts = await findVisible(
          page,
          'transaction-card'
        ).allTextContents();
        texts.forEach((text) => seenRows.add(text));
        await scrollList(page, distance);
        return seenRows.size;
      }
      await expect
        .poll(scrollAndCountRows, { intervals: [150], timeout: 40_000 })
        .toBe(ROW_COUNT);
    }
  });

  test('a search returns to the top', async ({ page }) => {
    await scrollToOldestDay(page);
    await page.getByRole('textbox').fill('a');

    await expect(findVisible(page, 'match-total')).toBeInViewport();
  });

  test('pressing the tab returns to the top', async ({ page }) => {
    await scrollToOldestDay(page);
    await openTab(page, 'Transactions');

    await expect(findVisible(page, 'match-total')).toBeInViewport();
  });
});
