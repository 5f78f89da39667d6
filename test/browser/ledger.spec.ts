import { expect, test, type Page } from '@playwright/test';
import {
  listAccessibilityViolations,
  openPhone,
  openTab,
  pickDate,
  postNotification,
  updatePhoneState,
} from '../support/browserPhone';
import { createPhonePeNotification } from '../support/events';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const getSheet = (page: Page) => page.getByRole('dialog').last();
const getField = (page: Page, name: string | RegExp) =>
  getSheet(page).getByRole('textbox', { name, exact: true });
const tapInSheet = (page: Page, name: string) =>
  getSheet(page).getByRole('button', { name, exact: true }).click();
const getHeroCard = (page: Page) =>
  page
    .getByTestId('hero-amount')
    .filter({ visible: true })
    .last()
    .locator('..');

/** Ends on the party's detail screen. */
async function addParty(page: Page, name: string, openingAmount = '') {
  await openTab(page, 'Ledger');
  await getButton(page, 'Add Party').click();
  await getField(page, 'Name').fill(name);
  await getField(page, /^Opening balance/).fill(openingAmount);
  await tapInSheet(page, 'Save');
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

async function startCreditEntry(page: Page, amount: string) {
  await getButton(page, 'Gave credit').click();
  await getField(page, 'Amount').fill(amount);
}

test.beforeEach(({ page }) => openPhone(page));

test('acceptance 6: ₹500 of credit and a detected ₹250 leave ₹250 owed', async ({
  page,
}) => {
  await addParty(page, 'Ravi');
  await startCreditEntry(page, '500');
  await tapInSheet(page, 'Save');

  await postNotification(page, createPhonePeNotification({ payer: 'Ravi' }));

  await expect(getHeroCard(page)).toHaveText('Ravi owes ₹250.00', {
    useInnerText: true,
  });
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Ravi.*Owes you ₹250\.00$/)).toBeVisible();
});

test('credit to a known party takes three taps from Home and the amount', async ({
  page,
}) => {
  await addParty(page, 'Ravi');
  await getButton(page, 'Back').click();
  await openTab(page, 'Home');

  await getButton(page, 'Add entry').click();
  await expect(getField(page, 'Amount')).toBeFocused();
  await page.keyboard.type('500/-');
  await tapInSheet(page, 'Ravi');
  await tapInSheet(page, 'Gave credit');

  await expect(page.getByText('Saved. Ravi owes ₹500.00')).toBeVisible();
});

test('a double tap on Save stores one entry and opens no second form', async ({
  page,
}) => {
  await addParty(page, 'Ravi');
  await startCreditEntry(page, '500');

  await getButton(page, 'Save').dblclick({ delay: 60 });

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getHeroCard(page)).toContainText('₹500.00');
  await page.reload();
  await openTab(page, 'Ledger');
  await expect(getButton(page, /^Ravi.*Owes you ₹500\.00$/)).toBeVisible();
});

test('a failed save names the cause and keeps the form', async ({ page }) => {
  await addParty(page, 'Ravi');
  await startCreditEntry(page, '500');
  await updatePhoneState(page, { storageFault: 'diskFull' });

  await tapInSheet(page, 'Save');

  await expect(getSheet(page).getByRole('alert')).toContainText(
    'storage is full'
  );
  await expect(getField(page, 'Amount')).toHaveValue('500');
});

test('a manual entry can be corrected and back-dated', async ({ page }) => {
  await addParty(page, 'Ravi');
  await startCreditEntry(page, '500');
  await tapInSheet(page, 'Save');

  await getButton(page, /^Credit given/).click();
  await getButton(page, 'Correct this entry').click();
  await getField(page, 'Amount').fill('50');
  await tapInSheet(page, 'Date: Today');
  await pickDate(page, '2024-02-29');
  await tapInSheet(page, 'Save');
  await getButton(page, 'Back').click();

  await expect(
    getButton(page, /^Credit given ₹50\.00 29 Feb 2024/)
  ).toBeVisible();
});

test('one tap undoes an automatic link', async ({ page }) => {
  await addParty(page, 'Ravi', '500');
  await postNotification(page, createPhonePeNotification({ payer: 'Ravi' }));
  await expect(getHeroCard(page)).toContainText('₹250.00');

  await getButton(page, 'Unlink').click();

  await expect(getHeroCard(page)).toContainText('₹500.00');
});

test('a payment from before the party existed is linked only when ticked', async ({
  page,
}) => {
  await postNotification(page, createPhonePeNotification({ payer: 'Ravi' }));
  await addParty(page, 'Ravi', '400');
  await expect(getHeroCard(page)).toContainText('₹400.00');

  await getButton(page, /not linked/).click();
  await page.getByRole('checkbox').click();
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await tapInSheet(page, 'Link 1 payment');

  await expect(getHeroCard(page)).toContainText('₹150.00');
});

test("linking by hand remembers the bank's name for the party", async ({
  page,
}) => {
  const payer = 'RAVI KUMAR S';
  await addParty(page, 'Ravi', '500');
  await getButton(page, 'Back').click();
  await postNotification(page, createPhonePeNotification({ payer }));
  await openTab(page, 'Home');
  await getButton(page, /RAVI KUMAR S/).click();
  await getButton(page, 'Link to a party').click();
  await tapInSheet(page, 'Ravi');
  await expect(page.getByRole('switch', { name: /^Remember/ })).toBeChecked();
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await tapInSheet(page, 'Link');
  await getButton(page, 'Back').click();

  await postNotification(
    page,
    createPhonePeNotification({ payer, rupees: 100 })
  );

  await openTab(page, 'Ledger');
  await expect(getButton(page, /^Ravi.*Owes you ₹150\.00$/)).toBeVisible();
});

test('a duplicate name gets a warning before it is saved', async ({ page }) => {
  await addParty(page, 'Ravi');
  await getButton(page, 'Back').click();
  await getButton(page, 'Add Party').click();

  await getField(page, 'Name').fill(' ravi');

  await expect(getSheet(page).getByRole('alert')).toContainText(
    'already uses this name'
  );
  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('deleting a party can be undone', async ({ page }) => {
  await addParty(page, 'Ravi', '500');
  await getButton(page, 'Delete party').click();
  await tapInSheet(page, 'Delete');
  await expect(page.getByText('No parties yet')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(getButton(page, /^Ravi.*Owes you ₹500\.00$/)).toBeVisible();
});

test('Party Detail, Ledger and the entry sheet pass the accessibility check', async ({
  page,
}) => {
  await addParty(page, 'Ravi', '500');
  await postNotification(page, createPhonePeNotification({ payer: 'Ravi' }));
  await expect(getButton(page, 'Unlink')).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Ravi.*Owes you/)).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await openTab(page, 'Home');
  await getButton(page, 'Add entry').click();
  await tapInSheet(page, 'Gave credit');
  await expect(getSheet(page).getByRole('alert')).toHaveCount(2);
  expect(await listAccessibilityViolations(page)).toEqual([]);
});
