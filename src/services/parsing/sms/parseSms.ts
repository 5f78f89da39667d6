import type {
  ParseResult,
  ReviewReason,
  SmsEvent,
} from '../../../types/detection';
import { memoizeByString } from '../../../utils/memoize';
import { readAmount } from '../findAmount';
import { readReference } from '../findReference';
import { normalizeMessage } from '../normalizeMessage';
import { createParseResult, IGNORED } from '../paymentFacts';
import { mayBePurpose } from './payer/purpose';
import { classifySender } from './senders';
import { splitMessage } from './splitMessage';
import { hasCreditWord, startsWithOwnDebit } from './template/direction';
import { readTemplate } from './template/readTemplate';

const UPI_SENDER = /upi/i;
const UNLABELLED_REFERENCE = /\b\d{12}\b/;

// A bank has few templates, so most messages need no more than their payer read.
const getTemplateReading = memoizeByString(readTemplate);
const getSenderKind = memoizeByString(classifySender);

function replaceWithZeros(digits: string): string {
  return '0'.repeat(digits.length);
}

/** The one grammar for every bank's SMS. docs/adding-a-bank.md describes its steps. */
export function parseSms(event: SmsEvent): ParseResult {
  const senderKind = getSenderKind(event.sender);
  if (senderKind === 'rejected') {
    return IGNORED;
  }
  const message = normalizeMessage(event.body);
  if (!hasCreditWord(message) || startsWithOwnDebit(message)) {
    return IGNORED;
  }
  const { payerName, bankText, textWithoutRemark } = splitMessage(message);
  const { kind, amountSpan, referenceIndex, hasUpiSign, hasBankAccount } =
    getTemplateReading(bankText.replace(/\d+/g, replaceWithZeros));
  if (kind === 'other') {
    return IGNORED;
  }

  const isUpi = hasUpiSign || UPI_SENDER.test(event.sender);
  let doubt: ReviewReason | null = null;
  if (senderKind === 'unlisted') {
    if (referenceIndex === null || !hasBankAccount) {
      return IGNORED;
    }
    doubt = 'unknownSender';
  } else if (referenceIndex === null) {
    if (!amountSpan || !(isUpi || UNLABELLED_REFERENCE.test(bankText))) {
      return IGNORED;
    }
    doubt = 'noReference';
  } else if (kind === 'doubtful' || mayBePurpose(payerName, bankText, isUpi)) {
    doubt = 'unreadable';
  }
  return createParseResult(
    {
      amountPaise: amountSpan && readAmount(bankText, amountSpan),
      partyName: payerName,
      upiApp: 'bank',
      upiRef: readReference(bankText, referenceIndex),
      appTransactionId: null,
    },
    doubt,
    { ...event, body: textWithoutRemark }
  );
}
