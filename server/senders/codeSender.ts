import type { Contact } from '../../protocol/contact';
import { MINUTE_MS, SECOND_MS } from '../durations';

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
/** Shorter than the app's 15 s request timeout, so that the user sees the real cause. */
export const DELIVERY_TIMEOUT_MS = 10 * SECOND_MS;

export interface CodeSender {
  /** A rejection is logged, so its message must contain neither `recipient` nor `code`. */
  sendCode(recipient: string, code: string): Promise<void>;
}

export type CodeSenders = Partial<Record<Contact['kind'], CodeSender>>;

export function formatCodeMessage(code: string): string {
  return `${code} is your Khanak sign-in code. It works for ${CODE_LIFETIME_MS / MINUTE_MS} minutes. Do not share it with anyone.`;
}
