import { expect, test } from '@playwright/test';
import { openPhone, openTab, postNotification } from '../support/browserPhone';
import { createPhonePeNotification } from '../support/events';

test('a tab shows a payment that arrived while it had no focus', async ({
  page,
}) => {
  await openPhone(page);
  await expect(page.getByText('No payments yet today')).toBeVisible();
  await openTab(page, 'Settings');
  await postNotification(page, createPhonePeNotification());
  await openTab(page, 'Home');

  await expect(page.getByTestId('transaction-card')).toBeVisible();
});
