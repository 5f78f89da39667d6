import type {
  NotificationEvent,
  ParseResult,
  ReviewReason,
} from '../../../types/detection';
import type { ParserRule } from '../../../types/parserRule';
import type { NonEmptyArray } from '../../../utils/collections';
import { findAmount } from '../findAmount';
import { findReference } from '../findReference';
import { normalizeMessage } from '../normalizeMessage';
import { cutAtPattern } from '../patterns';
import { createParseResult } from '../paymentFacts';
import { replaceAddresses } from '../upiAddress';
import { applyRule, type RuleMatch } from './applyRule';
import { classifyUnmatched } from './classifyUnmatched';
import { removeNote, removePayer } from './titles';

const EMOJI = '(?:[\\u2600-\\u27bf]|[\\ud83c-\\ud83e][\\udc00-\\udfff]){1,8}';
// A trailing emoji needs its space: one that touches the amount may be a styled digit.
const OUTER_EMOJI = new RegExp(`^${EMOJI} ?| ${EMOJI}$`, 'g');
const NOT_A_CUSTOMER_PAYMENT =
  /\b(?:refund|revers|cash ?back|reward|bonus|fail|declin|pending|on hold|loan|redemption|imps|neft|rtgs|your upi lite|pay balance|top-?up|gift card|voucher|interest|test|sample|demo)|\b(?:settled (?:to|in)|settlement (?:for|of))(?<!be settled ..)/i;
const ADVERT_START = /\b(?:get|earn|win|apply|unlock|upgrade|use|try|claim)\b/i;

function normalizeField(text: string): string {
  return normalizeMessage(text).replace(OUTER_EMOJI, '');
}

/** True when the title states another amount, or the payer's name lets another rule read one. */
function hasConflictingAmount(
  event: NotificationEvent,
  rules: ParserRule[],
  rule: ParserRule,
  { facts }: RuleMatch
): boolean {
  const otherAmounts =
    findAmount(facts.partyName) === undefined
      ? []
      : rules.map(
          (otherRule) => applyRule(otherRule, event)?.facts.amountPaise
        );
  if (rule.field === 'text') {
    otherAmounts.push(findAmount(removePayer(event.title)));
  }
  return otherAmounts.some(
    (amountPaise) => (amountPaise ?? facts.amountPaise) !== facts.amountPaise
  );
}

/** Returns the app's own text under a title that states the payment. Google Pay's is the payer's note. */
function getTextUnderTitle(event: NotificationEvent, rule: ParserRule): string {
  return rule.field === 'title' && rule.upiApp !== 'gpay'
    ? removeNote(event.text)
    : '';
}

/** Returns the sentence and the app's text under it, without what the payer controls. */
function getAppWords(
  event: NotificationEvent,
  rule: ParserRule,
  { facts, sentence }: RuleMatch
): string {
  const text = `${sentence}\n${getTextUnderTitle(event, rule)}`;
  const textWithoutPayer = replaceAddresses(
    text.replaceAll(facts.partyName, ''),
    ''
  );
  return cutAtPattern(textWithoutPayer, ADVERT_START);
}

function findDoubt(
  event: NotificationEvent,
  rules: ParserRule[],
  rule: ParserRule,
  match: RuleMatch,
  appWords: string
): ReviewReason | null {
  if (rule.isChatStyle || event.isConversation) {
    return 'chatStyle';
  }
  return hasConflictingAmount(event, rules, rule, match) ||
    NOT_A_CUSTOMER_PAYMENT.test(appWords)
    ? 'unreadable'
    : null;
}

/** Keeps the title and the matched sentence: what follows it can be the payer's note. */
function removeUnreadText(
  event: NotificationEvent,
  rule: ParserRule,
  sentence: string
): NotificationEvent {
  const texts = {
    title: getTextUnderTitle(event, rule),
    text: sentence,
    titleAndText: sentence.slice(event.title.length + 1),
  };
  return { ...event, text: texts[rule.field] };
}

/** Reads `rawEvent` with the rules of its package. */
export function parseNotification(
  rawEvent: NotificationEvent,
  rules: NonEmptyArray<ParserRule>
): ParseResult {
  const event = {
    ...rawEvent,
    title: normalizeField(rawEvent.title),
    text: normalizeField(rawEvent.text),
  };
  for (const rule of rules) {
    const match = applyRule(rule, event);
    if (match) {
      const appWords = getAppWords(event, rule, match);
      const doubt = findDoubt(event, rules, rule, match, appWords);
      const upiRef = match.facts.upiRef ?? findReference(appWords);
      return createParseResult(
        { ...match.facts, upiRef },
        doubt,
        doubt === 'chatStyle'
          ? { ...event, title: '', text: '' }
          : removeUnreadText(event, rule, match.sentence)
      );
    }
  }
  return classifyUnmatched(event, rules);
}
