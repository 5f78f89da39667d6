import { expect, test, type Page } from '@playwright/test';
import {
  listOutputs,
  openPhone,
  openTab,
  readSharedFile,
} from '../support/browserPhone';
import { readQrImage } from '../support/qrImage';

/** Adds Meena, who owes ₹1,250.50, and taps Remind on her page. */
async function remindParty(page: Page, shopUpiId: string) {
  await openPhone(page, { settings: { shopUpiId } });
  await openTab(page, 'Ledger');
  await page.getByRole('button', { name: 'Add Party' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Meena');
  await page.getByLabel('Opening balance (optional)').fill('1250.50');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Remind' }).click();
}

test('a reminder carries a QR image that pays the balance', async ({
  page,
}) => {
  await remindParty(page, 'tulsi@oksbi');

  expect(await readQrImage(page, await readSharedFile(page))).toBe(
    'upi://pay?pa=tulsi@oksbi&pn=Tulsi%20Kirana&am=1250.50&cu=INR'
  );
});

test('without a UPI ID, a reminder is only a message', async ({ page }) => {
  await remindParty(page, '');

  const [share] = await listOutputs(page, 'share');
  expect(share?.request).toEqual({
    title: 'Remind Meena',
    message: expect.stringContaining('₹1,250.50 is due at Tulsi Kirana'),
  });
});
