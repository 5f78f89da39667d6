import type { NotificationEvent, ParseResult } from '../../../types/detection';
import type { ParserRule } from '../../../types/parserRule';
import type { NonEmptyArray } from '../../../utils/collections';
import { findAmount } from '../findAmount';
import { compilePattern, cutAtPattern, getCachedPattern } from '../patterns';
import { createParseResult, IGNORED } from '../paymentFacts';
import { INDIAN_CREDIT_VERB } from '../words/indianWords';
import { INDIAN_RECEIVED } from './indianSentences';
import {
  getTitlePattern,
  hasOtherTopic,
  removeNote,
  removePayer,
} from './titles';

const HIDDEN_BY_ANDROID = /^(?:sensitive notification )?contents? hidden\.?$/i;
const MONEY_IN = compilePattern(
  '\\b(?:received|credited|(?:paid|sent) you|has paid|to your bank|new (?:upi )?payment|you got)\\b',
  `(?<![a-z])${INDIAN_RECEIVED}(?![a-z])`,
  INDIAN_CREDIT_VERB,
  // Punjabi and Odia, which no rule reads.
  'ਪ੍ਰਾਪਤ|ପ୍ରାପ୍ତ'
);
// A sentence after the amount's can be about the settlement or the day's total without denying the payment.
const LATER_SENTENCE = /[.!] (?=[A-Z])(?<=\d.{0,120}[a-z]{3}..)/;
const MONEY =
  /₹|\b(?:rs|inr)(?![a-z])|\b(?:rupees|rupaye|money|payment)\b|भुगतान/i;

/** Sends a notification that no rule reads to Review when the app's own words suggest money in. */
export function classifyUnmatched(
  event: NotificationEvent,
  rules: NonEmptyArray<ParserRule>
): ParseResult {
  const { packageName, title } = event;
  const isAppTitle = getCachedPattern(getTitlePattern(packageName)).test(title);
  const isHidden =
    (isAppTitle || title === '') && HIDDEN_BY_ANDROID.test(event.text);
  const isAppText =
    isAppTitle &&
    !event.isConversation &&
    rules.some((rule) => rule.field === 'text');
  const text = isAppText || isHidden ? removeNote(event.text) : '';
  const appWords = removePayer(`${removeNote(title)}\n${text}`);
  const amountPaise = findAmount(appWords);
  const looksLikeMoneyIn =
    MONEY_IN.test(appWords) &&
    (isAppTitle ? MONEY.test(appWords) : amountPaise !== undefined) &&
    !hasOtherTopic(cutAtPattern(appWords, LATER_SENTENCE));
  if (!isHidden && !looksLikeMoneyIn) {
    return IGNORED;
  }
  return createParseResult(
    {
      amountPaise: amountPaise ?? null,
      partyName: '',
      upiApp: rules[0].upiApp,
      upiRef: null,
      appTransactionId: null,
    },
    isHidden ? 'hidden' : 'unreadable',
    { ...event, text }
  );
}
