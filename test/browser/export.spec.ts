import { expect, test, type Page } from '@playwright/test';
import { MINUTE_MS } from '../../src/utils/durations';
import {
  advanceTime,
  listAccessibilityViolations,
  listOutputs,
  openPhone,
  openTab,
  readSharedFile,
  updatePhoneState,
} from '../support/browserPhone';
import { readPdfLines } from '../support/pdfText';

function tapButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

async function listSharedFileNames(page: Page) {
  const shares = await listOutputs(page, 'share');
  return shares.map(({ request }) => request.file?.path.split('/').at(-1));
}

/** Suspends the next export just before it creates its file. */
function suspendNextExport(page: Page) {
  return page.evaluateHandle(() => {
    const { fileSystem } = window.phone;
    const { createExportFile } = fileSystem;
    const suspension = new Promise<() => void>((onSuspended) => {
      fileSystem.createExportFile = async (fileName) => {
        fileSystem.createExportFile = createExportFile;
        await new Promise<void>((resume) => onSuspended(resume));
        return createExportFile(fileName);
      };
    });
    return {
      waitForSuspension: async () => {
        await suspension;
      },
      resumeExport: async () => (await suspension)(),
    };
  });
}

test.beforeEach(async ({ page }) => {
  await openPhone(page, {
    state: { fixedTime: Date.parse('2027-01-29T15:00+05:30') },
  });
  await openTab(page, 'Reports');
});

test('a cancelled export is not shared', async ({ page }) => {
  const suspended = await suspendNextExport(page);
  await tapButton(page, 'Export PDF');
  await expect(
    page.getByRole('progressbar', { name: 'Making your PDF' })
  ).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await suspended.evaluate(({ waitForSuspension }) => waitForSuspension());
  await tapButton(page, 'Cancel');
  await suspended.evaluate(({ resumeExport }) => resumeExport());
  await tapButton(page, 'Previous day');
  await expect(page.getByRole('radio', { name: /^Thu, 28 Jan/ })).toBeChecked();
  await tapButton(page, 'Export PDF');

  await expect
    .poll(() => listSharedFileNames(page))
    .toEqual(['Khanak_Tulsi-Kirana_2027-01-28.pdf']);
});

test('a tap outside the progress dialog does not cancel the export', async ({
  page,
}) => {
  const suspended = await suspendNextExport(page);
  await tapButton(page, 'Export PDF');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.mouse.click(10, 10);
  await suspended.evaluate(({ resumeExport }) => resumeExport());

  await expect.poll(() => listSharedFileNames(page)).toHaveLength(1);
});

test('an export that ends behind the lock is shared after the unlock', async ({
  page,
}) => {
  await page.evaluate(async () => {
    const { settings } = await window.phone.runtime.getServices();
    await settings.updateSettings({ lockOn: true });
  });
  const suspended = await suspendNextExport(page);
  await tapButton(page, 'Export PDF');
  await updatePhoneState(page, {
    isInForeground: false,
    authenticationResult: 'rejected',
  });
  await suspended.evaluate(({ resumeExport }) => resumeExport());
  await advanceTime(page, 2 * MINUTE_MS);
  await updatePhoneState(page, { isInForeground: true });
  await expect(page.getByText('Khanak is locked')).toBeVisible();
  expect(await listSharedFileNames(page)).toEqual([]);

  await updatePhoneState(page, { authenticationResult: 'success' });
  await tapButton(page, 'Unlock');

  await expect.poll(() => listSharedFileNames(page)).toHaveLength(1);
});

test('a failed export names the cause and can be retried', async ({ page }) => {
  await updatePhoneState(page, { storageFault: 'diskFull' });
  await tapButton(page, 'Export PDF');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'storage is full'
  );
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await updatePhoneState(page, { storageFault: 'none' });
  await tapButton(page, 'Try again');

  await expect
    .poll(() => listSharedFileNames(page))
    .toEqual(['Khanak_Tulsi-Kirana_2027-01-29.pdf']);
});

test.describe('a month of 5,001 rows', () => {
  test.beforeEach(async ({ page }) => {
    await page.evaluate(() =>
      window.loadSampleShop({ seed: 3, rowCount: 5001, partyCount: 5 })
    );
    await page.getByRole('radio', { name: 'Month', exact: true }).click();
    await expect(page.getByRole('radio', { name: /^Jan 2027/ })).toBeChecked();
    await tapButton(page, 'Export PDF');
    await expect(
      page.getByText('These dates have 5,001 entries')
    ).toBeVisible();
  });

  test('exports a narrower range picked in the sheet', async ({ page }) => {
    expect(await listAccessibilityViolations(page)).toEqual([]);
    await tapButton(page, 'Choose fewer days');
    await page.getByRole('dialog').getByText('This week').click();

    expect(readPdfLines(await readSharedFile(page))[0]).toContain(
      '25 Jan 2027 – 31 Jan 2027'
    );
  });

  test('offers the day-by-day summary', async ({ page }) => {
    await tapButton(page, 'Day-by-day summary');

    expect(readPdfLines(await readSharedFile(page))[0]).toContain(
      'Day-by-day summary'
    );
  });

  test('offers the CSV', async ({ page }) => {
    await tapButton(page, 'Export CSV');

    const csv = Buffer.from(await readSharedFile(page)).toString();
    expect(csv.match(/^"2027-01-/gm)).toHaveLength(5001);
  });
});
