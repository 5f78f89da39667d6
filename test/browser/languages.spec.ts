import { expect, test, type Page } from '@playwright/test';
import { loadCatalog } from '../../src/locales';
import { LANGUAGES } from '../../src/types/settings';
import {
  listAccessibilityViolations,
  listOutputs,
  openPhone,
  openTab,
  postNotification,
} from '../support/browserPhone';
import { createPhonePeNotification } from '../support/events';
import { listTextLayoutFaults } from '../support/textLayout';

async function selectLanguage(
  page: Page,
  rowName: RegExp,
  languageName: string
) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: rowName }).click();
  await page.getByRole('radio', { name: languageName }).click();
}

test('the language and its font change without a restart', async ({ page }) => {
  await openPhone(page);
  await selectLanguage(page, /^Language/, 'ગુજરાતી');

  const heading = page.getByRole('dialog').getByRole('heading');
  await expect(heading).toHaveText('ભાષા');
  await expect(heading).toHaveCSS('font-family', /NotoSansGujarati/);
  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('a change of language leaves the voice in English', async ({ page }) => {
  await openPhone(page);
  await selectLanguage(page, /^Language/, 'हिन्दी');
  await page.getByRole('button', { name: 'हो गया' }).click();
  await openTab(page, 'होम');
  await postNotification(page, createPhonePeNotification());

  await expect(page.getByText('आज की जमा')).toBeVisible();
  expect(await listOutputs(page, 'speech')).toMatchObject([
    { language: 'en', text: 'Received rupees 250 from Ravi' },
  ]);
});

test('a change of voice language leaves the screens in English', async ({
  page,
}) => {
  await openPhone(page);
  await selectLanguage(page, /^Voice language/, 'हिन्दी');
  await page.getByRole('button', { name: 'Done' }).click();
  await openTab(page, 'Home');
  await postNotification(page, createPhonePeNotification());

  await expect(page.getByText('Received today')).toBeVisible();
  expect(await listOutputs(page, 'speech')).toMatchObject([
    { language: 'hi', text: 'Ravi से 250 रुपये का पेमेंट मिला' },
  ]);
});

for (const language of LANGUAGES) {
  test(`no word on a tab is split or clipped with language=${language}`, async ({
    page,
  }) => {
    const { tabs, home, transactions, ledger, reports, smsImport } =
      loadCatalog(language);
    const expectedTextByTab = {
      [tabs.home]: home.receivedToday,
      [tabs.transactions]: transactions.total,
      [tabs.ledger]: ledger.sorts.age,
      [tabs.reports]: reports.byApp,
      [tabs.settings]: smsImport.runNow,
    };
    await openPhone(page, { settings: { language } });
    await page.evaluate(() =>
      window.loadSampleShop({ seed: 1, rowCount: 20, partyCount: 3 })
    );

    for (const [tabName, expectedText] of Object.entries(expectedTextByTab)) {
      await openTab(page, tabName);
      await expect(page.getByText(expectedText).last()).toBeVisible();
      expect(await listTextLayoutFaults(page)).toEqual([]);
    }
  });
}
