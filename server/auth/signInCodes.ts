import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '../../protocol/messages';
import { ApiError } from '../apiError';
import { CODE_LIFETIME_MS } from '../senders/codeSender';
import type { AuthStore } from '../store';
import { hashSecret } from './hashSecret';

const MAX_CODE_ATTEMPTS = 5;

function hashCode(contact: string, code: string): string {
  return hashSecret(`${contact}:${code}`);
}

export async function issueCode(
  store: AuthStore,
  contact: string,
  now: number
): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0'
  );
  await store.saveCode({
    contact,
    codeHash: hashCode(contact, code),
    expiresAt: now + CODE_LIFETIME_MS,
    remainingAttempts: MAX_CODE_ATTEMPTS,
  });
  return code;
}

/** Spends one attempt, and throws `invalid_code` unless `code` is the contact's current code. */
export async function verifyCode(
  store: AuthStore,
  contact: string,
  code: string,
  now: number
): Promise<void> {
  const codeHash = hashCode(contact, code.replace(/[\s-]/g, ''));
  if (!(await store.consumeCode(contact, codeHash, now))) {
    throw new ApiError('invalid_code', 'The code is wrong, used or expired.');
  }
}
