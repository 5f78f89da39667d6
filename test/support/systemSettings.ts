import { expect, type Page } from '@playwright/test';
import type { PhoneState } from '../../dev/standIns/phoneState';
import { listOutputs, updatePhoneState } from './browserPhone';

/** Leaves the app, applies `changes` and returns, as a visit to the phone's settings does. */
export async function updateStateInBackground(
  page: Page,
  changes: Partial<PhoneState>
) {
  await updatePhoneState(page, { isInForeground: false });
  await updatePhoneState(page, changes);
  await updatePhoneState(page, { isInForeground: true });
}

export function expectSystemSettingsOpened(page: Page, expectedPage: string) {
  return expect
    .poll(async () => (await listOutputs(page, 'systemSettings')).at(-1)?.page)
    .toBe(expectedPage);
}
