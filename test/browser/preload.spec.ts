import { expect, test, type Page } from '@playwright/test';
import {
  openPhone,
  openTab,
  postNotification,
  receiveSms,
  updatePhoneState,
} from '../support/browserPhone';
import { createBankSms, createPhonePeNotification } from '../support/events';

async function waitForPreload(page: Page) {
  // Settings is the last tab to preload. This locator also matches in a tab without focus.
  await page.locator(':text("Voice language")').waitFor({ state: 'attached' });
}

/** Returns a function that lists the SQL that the app has run since. */
async function recordQueries(page: Page) {
  const queries = await page.evaluateHandle(async () => {
    const { store } = await window.phone.runtime.getServices();
    const { connection } = await store.read(async (database) => database);
    const { queryRows } = connection;
    const texts: string[] = [];
    connection.queryRows = (sql, params) => {
      texts.push(sql);
      return queryRows(sql, params);
    };
    return texts;
  });
  return () => queries.jsonValue();
}

test.beforeEach(async ({ page }) => {
  await openPhone(page, { state: { smsPermission: 'granted' } });
  await postNotification(page, createPhonePeNotification());
  await expect(page.getByTestId('transaction-card')).toBeVisible();
});

test('a preloaded tab shows a payment that arrived before its first opening', async ({
  page,
}) => {
  await waitForPreload(page);
  await postNotification(page, createPhonePeNotification({ rupees: 40 }));
  await openTab(page, 'Transactions');

  await expect(page.getByTestId('match-total')).toContainText('₹290.00');
});

test('a payment does not reload a preloaded tab', async ({ page }) => {
  await waitForPreload(page);
  const listQueries = await recordQueries(page);
  const ledgerQuery = expect.stringContaining('party_balances');
  await postNotification(page, createPhonePeNotification({ rupees: 40 }));
  await expect(page.getByTestId('transaction-card')).toHaveCount(2);
  expect(await listQueries()).not.toContainEqual(ledgerQuery);

  await openTab(page, 'Ledger');
  await expect.poll(listQueries).toContainEqual(ledgerQuery);
});

test('tabs do not preload while the app is in the background', async ({
  page,
}) => {
  await updatePhoneState(page, { isInForeground: false });
  await page.clock.install();
  await page.reload();
  await expect(page.getByTestId('transaction-card')).toBeVisible();
  await page.clock.runFor(60_000);
  await expect(
    page.locator('[aria-label="Name, amount or UPI ref"]')
  ).toHaveCount(0);

  await updatePhoneState(page, { isInForeground: true });
  await waitForPreload(page);
});

test('a detail screen shows a change made while its row was pressed', async ({
  page,
}) => {
  await page.getByTestId('transaction-card').hover();
  await page.mouse.down();
  await expect(page.getByTestId('transaction-card')).not.toHaveCSS(
    'opacity',
    '1'
  );
  await receiveSms(page, createBankSms({ upiRef: '700899887766' }));
  await page.mouse.up();

  await expect(page.getByText('700899887766')).toBeVisible();
});

test('a detail screen opens in its loading state while the store is busy', async ({
  page,
}) => {
  await page.evaluate(async () => {
    const { store } = await window.phone.runtime.getServices();
    void store.read(() => new Promise(() => {}));
  });
  await page.getByTestId('transaction-card').click();

  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeVisible();
});
