import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import type { PhoneOutput } from '../../dev/standIns/phoneModel';
import type { PhoneState } from '../../dev/standIns/phoneState';
import type { NotificationEvent, SmsEvent } from '../../src/types/detection';
import type { Settings } from '../../src/types/settings';

interface PhoneSetup {
  state?: Partial<PhoneState>;
  settings?: Partial<Settings>;
}

/** The phone detaches the tabs without focus. The browser keeps them, behind the focused one. */
const BACKGROUND_TAB_SELECTOR = '[style*="z-index: -1"]';

/** Tabs preload on a timer, so a locator that could match inside one would pass or fail by chance. */
function excludeBackgroundTabs(page: Page): void {
  const foreground = page.locator(`:not(${BACKGROUND_TAB_SELECTOR} *)`);
  const root = page.locator('body');
  page.getByText = (...args) => root.getByText(...args).and(foreground);
  page.getByLabel = (...args) => root.getByLabel(...args).and(foreground);
  page.getByTestId = (...args) => root.getByTestId(...args).and(foreground);
}

/** Opens the app, past onboarding unless `settings.isOnboarded` is false. A reload keeps later changes. */
export async function openPhone(
  page: Page,
  { state = {}, settings = {} }: PhoneSetup = {}
) {
  excludeBackgroundTabs(page);
  await page.addInitScript(
    (initialValues) => {
      for (const [key, value] of Object.entries(initialValues)) {
        if (localStorage.getItem(key) === null) {
          localStorage.setItem(key, JSON.stringify(value));
        }
      }
    },
    {
      'counter:phoneState': state,
      'counter:settings': {
        isOnboarded: true,
        shopName: 'Tulsi Kirana',
        ...settings,
      },
    }
  );
  await page.goto('/phone.html');
}

export function updatePhoneState(page: Page, changes: Partial<PhoneState>) {
  return page.evaluate((value) => window.phone.updateState(value), changes);
}

export function postNotification(page: Page, event: NotificationEvent) {
  return page.evaluate((value) => window.phone.postNotification(value), event);
}

export function receiveSms(page: Page, event: SmsEvent) {
  return page.evaluate((value) => window.phone.receiveSms(value), event);
}

export function addToInbox(page: Page, messages: SmsEvent[]) {
  return page.evaluate((value) => window.phone.addToInbox(value), messages);
}

export function advanceTime(page: Page, durationMs: number) {
  return page.evaluate((value) => window.phone.advanceTime(value), durationMs);
}

export function listSpokenTexts(page: Page) {
  return page.evaluate(() => window.phone.listSpokenTexts());
}

export async function listOutputs<Kind extends PhoneOutput['kind']>(
  page: Page,
  kind: Kind
) {
  const outputs = await page.evaluate(() => window.phone.outputs);
  return outputs.filter(
    (output): output is Extract<PhoneOutput, { kind: Kind }> =>
      output.kind === kind
  );
}

/** Waits for the share sheet and returns the bytes of the file shared last. */
export async function readSharedFile(page: Page): Promise<Uint8Array> {
  await expect.poll(() => listOutputs(page, 'share')).not.toHaveLength(0);
  const filePath =
    (await listOutputs(page, 'share')).at(-1)?.request.file?.path ?? '';
  const bytes = await page.evaluate(
    async (value) => [
      ...new Uint8Array(
        await window.phone.fileSystem.readFile(value).arrayBuffer()
      ),
    ],
    filePath
  );
  return Uint8Array.from(bytes);
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Answers the open date picker with a `YYYY-MM-DD` day. */
export async function pickDate(page: Page, day: string) {
  await page.getByLabel('Picked date').fill(day);
  await page.getByRole('button', { name: 'OK', exact: true }).click();
}

/** Returns axe's serious and critical findings for the current screen. */
export async function listAccessibilityViolations(
  page: Page
): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}
