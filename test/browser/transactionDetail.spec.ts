import { expect, test, type Page } from '@playwright/test';
import { HOUR_MS } from '../../src/utils/durations';
import {
  listAccessibilityViolations,
  openPhone,
  postNotification,
  receiveSms,
  updatePhoneState,
} from '../support/browserPhone';
import { createBankSms, createPhonePeNotification } from '../support/events';

const NOW = Date.parse('2028-04-01T15:00+05:30');
const NAMELESS_SMS = createBankSms({ payer: '', receivedAt: NOW });

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();
const findHomeRows = (page: Page) =>
  page.getByRole('button', { name: /₹250.00/ });

async function openPayment(page: Page) {
  await postNotification(page, createPhonePeNotification({ postedAt: NOW }));
  await pressButton(page, /Ravi K.*PhonePe/);
}

async function giveCredit(page: Page, partyName: string) {
  await pressButton(page, 'Add entry');
  await page.getByLabel('Amount').fill('500');
  await page.getByLabel('Party').fill(partyName);
  await pressButton(page, new RegExp(`Add.*${partyName}`));
  await pressButton(page, 'Gave credit');
  await expect(page.getByTestId('today-figures')).toContainText('₹500.00');
}

test.beforeEach(({ page }) => openPhone(page, { state: { fixedTime: NOW } }));

test('an edited name and note show in the list', async ({ page }) => {
  await openPayment(page);
  await pressButton(page, 'Edit name and note');
  await page.getByRole('textbox', { name: 'Name' }).fill('रवि कुमार');
  await page.getByRole('textbox', { name: 'Note' }).fill('Rice 5 kg');
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await expect(findHomeRows(page)).toHaveText(/रवि कुमार.*Rice 5 kg/);
});

test('a failed save is reported and keeps the typed note', async ({ page }) => {
  await openPayment(page);
  await pressButton(page, 'Edit name and note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Rice 5 kg');
  await updatePhoneState(page, { storageFault: 'diskFull' });
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText('storage is full');
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue(
    'Rice 5 kg'
  );
});

test('a deleted payment comes back with Undo', async ({ page }) => {
  await openPayment(page);
  await pressButton(page, 'Delete');
  await expect(page.getByText('No payments yet today')).toBeVisible();

  await pressButton(page, 'Undo');
  await expect(findHomeRows(page)).toHaveCount(1);
});

test('an open SMS row shows the notification that arrives for it', async ({
  page,
}) => {
  await receiveSms(page, NAMELESS_SMS);
  await pressButton(page, /Bank SMS/);
  await postNotification(page, createPhonePeNotification({ postedAt: NOW }));

  await expect(page.getByText('PhonePe notification')).toBeVisible();
  await expect(page.getByText('Probable match')).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('a split pair is two rows with no possible repeat mark', async ({
  page,
}) => {
  await receiveSms(page, NAMELESS_SMS);
  await openPayment(page);
  await pressButton(page, /^Split/);
  await pressButton(page, 'Back');

  await expect(findHomeRows(page)).toHaveCount(2);
  await expect(page.getByText('Possible repeat')).toHaveCount(0);
});

test('one tap joins a possible repeat', async ({ page }) => {
  await postNotification(
    page,
    createPhonePeNotification({ postedAt: NOW - HOUR_MS })
  );
  await receiveSms(page, NAMELESS_SMS);
  await pressButton(page, /Possible repeat/);
  await pressButton(page, 'Join as one payment');
  await pressButton(page, 'Back');

  await expect(findHomeRows(page)).toHaveCount(1);
});

test('one tap undoes an automatic link', async ({ page }) => {
  await giveCredit(page, 'Ravi K');
  await openPayment(page);
  await expect(page.getByText('Linked automatically')).toBeVisible();

  await pressButton(page, 'Unlink');
  await expect(
    page.getByRole('button', { name: 'Link to a party' })
  ).toBeVisible();
});

test('a payment is linked to a party by hand', async ({ page }) => {
  await giveCredit(page, 'Meena');
  await openPayment(page);
  await pressButton(page, 'Link to a party');
  await page.getByRole('dialog').getByRole('button', { name: /Meena/ }).click();
  await pressButton(page, 'Link');

  await expect(
    page.getByRole('button', { name: 'Ledger: Meena' })
  ).toBeVisible();
});

test('a manual entry is corrected', async ({ page }) => {
  await giveCredit(page, 'Meena');
  await pressButton(page, /Meena.*Credit given/);
  await pressButton(page, 'Correct this entry');
  await page.getByLabel('Amount').fill('250');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await expect(findHomeRows(page)).toContainText('Meena');
});
