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
import { createParseResult } from '../paymentFacts';
import { applyRule, type RuleMatch } from './applyRule';
import { classifyUnmatched } from './classifyUnmatched';
import { removePayer } from './titles';

const EMOJI = '(?:[\\u2600-\\u27bf]|[\\ud83c-\\ud83e][\\udc00-\\udfff]){1,8}';
// A trailing emoji needs its space: one that touches the amount may be a styled digit.
const OUTER_EMOJI = new RegExp(`^${EMOJI} ?| ${EMOJI}$`, 'g');
const DENIAL =
  /\b(?:refund|revers|cash ?back|reward|bonus|fail|declin|pending|on hold|loan|redemption|neft|your upi lite|top-?up|gift card|voucher|interest|test|sample|demo)|\b(?:settled (?:to|in)|settlement (?:for|of))(?<!be settled ..)/i;
// What follows a note's label is the payer's, and what follows an offer's verb is an advert.
const NOTE_OR_ADVERT =
  /["“][^]*|\b(?:note|message|remarks?|get|earn|win|apply|unlock|upgrade|use|try|claim)\b[^]*/i;

const ADDRESS = /\S{1,64}@/g;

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

/** Returns the sentence and the app's text under it, without what the payer controls. */
function getAppWords(
  event: NotificationEvent,
  rule: ParserRule,
  { facts, sentence }: RuleMatch
): string {
  // Google Pay's text under a payment is the payer's note.
  const hasAppText = rule.field === 'title' && rule.upiApp !== 'gpay';
  return (hasAppText ? `${sentence}\n${event.text}` : sentence)
    .replaceAll(facts.partyName, '')
    .replace(ADDRESS, '')
    .replace(NOTE_OR_ADVERT, '');
}

function findDoubt(
  event: NotificationEvent,
  rules: ParserRule[],
  rule: ParserRule,
  match: RuleMatch
): ReviewReason | null {
  if (rule.isChatStyle || event.isConversation) {
    return 'chatStyle';
  }
  return hasConflictingAmount(event, rules, rule, match) ||
    DENIAL.test(getAppWords(event, rule, match))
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
    title: event.text.match(DENIAL)?.[0] ?? '',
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
      const doubt = findDoubt(event, rules, rule, match);
      const upiRef =
        match.facts.upiRef ?? findReference(getAppWords(event, rule, match));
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
