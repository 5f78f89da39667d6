import type {
  ParseResult,
  ReviewReason,
  SmsEvent,
} from '../../../types/detection';
import { normalizeMessage } from '../normalizeMessage';
import { createParseResult, IGNORED } from '../paymentFacts';
import { findAmount } from '../findAmount';
import { compilePattern } from '../patterns';
import { ACCOUNT } from '../vocabulary';
import { isPlainAlert } from './alertWords';
import {
  getStatement,
  isOtherCredit,
  namesOtherRail,
  readsAsPurpose,
} from './creditKind';
import { findCreditVerb, hasCreditWord, isOwnerCredited } from './direction';
import { findReference } from './reference';
import { classifySender } from './senders';
import { splitMessage } from './splitMessage';

const UPI_SIGN = /upi\b|\b(?:upi|vpa|qr\b|\d{12}\b)|@/i;
const ACCOUNT_WORD = compilePattern(ACCOUNT);
const UPI_LABEL = /\bupi ?(?:ref|rrn|[:/\d])/i;
// Billers print the whole account number, and games credit a wallet.
const BANK_ACCOUNT =
  /(?<!wallet )(?:a\/c|\bacc?t?|\baccount)[ .:a-z]{0,14}(?:\d{0,4}[x*.]{1,16}\d{2}|\d{3,4}\b)/i;

/** The one grammar for every bank's SMS. docs/adding-a-bank.md describes its steps. */
export function parseSms(event: SmsEvent): ParseResult {
  const senderKind = classifySender(event.sender);
  if (senderKind === 'rejected') {
    return IGNORED;
  }
  const message = normalizeMessage(event.body);
  if (!hasCreditWord(message)) {
    return IGNORED;
  }
  const { payerName, bankText, textWithoutRemark } = splitMessage(message);
  const verbIndex = findCreditVerb(bankText);
  if (verbIndex < 0) {
    return IGNORED;
  }

  const reference = findReference(bankText);
  const lastFactIndex = Math.max(
    verbIndex,
    reference?.endIndex ?? bankText.search(ACCOUNT_WORD)
  );
  const statement = getStatement(bankText, lastFactIndex);
  const footer = bankText.slice(statement.length);
  if (
    !isOwnerCredited(statement) ||
    (!reference?.isLabelledUpi && namesOtherRail(statement, footer)) ||
    isOtherCredit(statement, footer)
  ) {
    return IGNORED;
  }

  const amountPaise = findAmount(bankText);
  let doubt: ReviewReason | null = null;
  if (senderKind === 'unlisted') {
    if (!reference || !BANK_ACCOUNT.test(statement)) {
      return IGNORED;
    }
    doubt = 'unknownSender';
  } else if (!reference) {
    if (
      amountPaise === undefined ||
      !(UPI_SIGN.test(`${event.sender} ${statement}`) || UPI_LABEL.test(footer))
    ) {
      return IGNORED;
    }
    doubt = 'noReference';
  } else if (
    !isPlainAlert(statement, lastFactIndex) ||
    readsAsPurpose(payerName)
  ) {
    doubt = 'unreadable';
  }
  return createParseResult(
    {
      amountPaise: amountPaise ?? null,
      partyName: payerName,
      upiApp: 'bank',
      upiRef: reference?.digits ?? null,
      appTransactionId: null,
    },
    doubt,
    { ...event, body: textWithoutRemark }
  );
}
