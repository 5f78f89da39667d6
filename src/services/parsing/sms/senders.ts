import { BANK_CODES } from './bankCodes';

/** `unlisted` is a registered business that may or may not be a bank. */
export type SenderKind = 'bank' | 'unlisted' | 'rejected';

// An operator prefix, the registered code, and a suffix for the kind of message. `-P` is a promotion.
const HEADER =
  /^(?:[A-Z]{2}(?:-|(?=[A-Z]{6})))?([A-Z][A-Z0-9]{3,8})(?:-[STG])?$/;
// A code must resemble its owner's name to be registered. Hundreds of co-operative banks have one like this.
const BANK_LIKE_CODE = /^(?:[A-Z]{3}BNK|[A-Z]{2}BANK)$/;

export function classifySender(sender: string): SenderKind {
  const code = HEADER.exec(sender.trim().toUpperCase())?.[1];
  if (code === undefined) {
    return 'rejected';
  }
  return BANK_LIKE_CODE.test(code) || BANK_CODES.has(code)
    ? 'bank'
    : 'unlisted';
}
