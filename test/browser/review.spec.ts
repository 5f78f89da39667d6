import { expect, test, type Page } from '@playwright/test';
import { DAY_MS, MINUTE_MS } from '../../src/utils/durations';
import {
  advanceTime,
  listAccessibilityViolations,
  listOutputs,
  listSpokenTexts,
  openPhone,
  postNotification,
  receiveSms,
  updatePhoneState,
} from '../support/browserPhone';
import {
  createChatStyleNotification,
  createHiddenNotification,
  createSmsWithoutReference,
} from '../support/doubtfulEvents';
import { createBankSms, createPhonePeNotification } from '../support/events';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function openReview(page: Page) {
  return pressButton(page, /to review/);
}

test.beforeEach(async ({ page }) => {
  await openPhone(page);
  await expect(page.getByText('No payments yet today')).toBeVisible();
});

test('an expired item leaves the count on Home without a commit', async ({
  page,
}) => {
  await page.clock.install();
  await postNotification(page, createChatStyleNotification());
  await expect(page.getByText('1 message to review')).toBeVisible();

  await advanceTime(page, 31 * DAY_MS);
  await page.clock.fastForward(MINUTE_MS);

  await expect(page.getByText('1 message to review')).toBeHidden();
});

test('an over-limit payment counts only after the owner adds it', async ({
  page,
}) => {
  await postNotification(
    page,
    createPhonePeNotification({ rupees: '1,25,000' })
  );
  await expect(page.getByText('1 message to review')).toBeVisible();
  await expect(page.getByTestId('hero-amount')).toHaveText('₹0.00');

  await openReview(page);
  await pressButton(page, 'Add');
  await pressButton(page, 'Add payment');
  await pressButton(page, 'Done');

  await expect(page.getByTestId('hero-amount')).toHaveText('₹1,25,000.00');
  await expect(page.getByText('1 message to review')).toBeHidden();
  expect(await listSpokenTexts(page)).toEqual([]);
});

test('the owner must type the amount of a hidden notification', async ({
  page,
}) => {
  await postNotification(page, createHiddenNotification());
  await openReview(page);
  await pressButton(page, 'Add');
  await pressButton(page, 'Add payment');
  await expect(page.getByText('Enter the amount.')).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await page.getByRole('textbox', { name: 'Amount' }).fill('1,250/-');
  await pressButton(page, 'Add payment');

  await expect(page.getByText('₹1,250.00 added')).toBeVisible();
});

test('a failed save is shown and keeps the typed amount', async ({ page }) => {
  await postNotification(page, createHiddenNotification());
  await openReview(page);
  await pressButton(page, 'Add');
  await page.getByRole('textbox', { name: 'Amount' }).fill('90');
  await updatePhoneState(page, { storageFault: 'diskFull' });
  await pressButton(page, 'Add payment');

  await expect(page.getByText(/storage is full/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('90');
});

test('a dismissal can be undone', async ({ page }) => {
  await postNotification(page, createChatStyleNotification());
  await openReview(page);
  await pressButton(page, 'Dismiss');
  await expect(page.getByText('Nothing to review')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(page.getByText('₹250.00')).toBeVisible();
});

test('"Dismiss all" asks first', async ({ page }) => {
  await postNotification(page, createChatStyleNotification());
  await postNotification(page, createHiddenNotification());
  await openReview(page);
  await expect(page.getByText('Amount not known')).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await pressButton(page, 'Dismiss all');
  await expect(page.getByText('Dismiss all messages?')).toBeVisible();
  await pressButton(page, 'Dismiss all');

  await expect(page.getByText('Nothing to review')).toBeVisible();
});

test("an item leaves the open screen when the bank's SMS arrives", async ({
  page,
}) => {
  await postNotification(page, createChatStyleNotification());
  await openReview(page);
  await expect(page.getByText(/came as a chat message/)).toBeVisible();

  await receiveSms(page, createBankSms());

  await expect(page.getByText('Nothing to review')).toBeVisible();
});

test('a wording is shared with its names and numbers masked', async ({
  page,
}) => {
  await receiveSms(page, createSmsWithoutReference());
  await openReview(page);
  await pressButton(page, 'Share wording');
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await pressButton(page, 'Share');

  await expect
    .poll(() => listOutputs(page, 'share'))
    .toMatchObject([
      {
        request: {
          message:
            'AD-UCOBNK-S\nA/c xxx0000 credited with Rs.000.00 from xxx xxx via UPI.',
        },
      },
    ]);
});
