import type {
  NotificationEvent,
  ParseResult,
  ReviewReason,
} from '../../../types/detection';
import type { ParserRule } from '../../../types/parserRule';
import type { NonEmptyArray } from '../../../utils/collections';
import { memoizeByString } from '../../../utils/memoize';
import { findAmount } from '../findAmount';
import { normalizeMessage } from '../normalizeMessage';
import { compilePattern } from '../patterns';
import {
  cleanPayerName,
  createParseResult,
  IGNORED,
  parsePrintedAmount,
  type PaymentFacts,
} from '../paymentFacts';
import { CURRENCY } from '../vocabulary';
import {
  CONSUMER_APPS,
  getTitlePattern,
  OTHER_SUBJECT,
  SUMMARY_OR_REWARD,
} from './titles';

// Compiled on first use: a cold start pays only for the app that posted.
const getPattern = memoizeByString(compilePattern);

// Case-sensitive: in lower case these words continue the app's sentence and are no part of a name.
const SENTENCE_CONTINUES =
  /[?%]| (?:has|have|is|was|will|could|as|for|towards|(?:in|to) your) |[A-Z].* (?:failed|declined|reversed|refunded|pending)$/;
const EARLIER_SENTENCE = compilePattern(`${CURRENCY}\\.? ?\\d.*[.!,·•|] `);
const HIDDEN_BY_ANDROID = /^(?:sensitive notification )?contents? hidden\.?$/i;
const MONEY_IN =
  /\b(?:received|credited|(?:paid|sent) you|to your bank)\b|प्राप्त|मिले|जमा|मिळाले|প্রাপ্ত|પ્રાપ્ત|મળ્યા|பெறப்பட்ட|அனுப்பியுள்ளார்|అందుకున్న|ಸ್ವೀಕರಿಸ|ലഭിച്ചു/i;
const MONEY = /₹|\b(?:rs|inr)(?![a-z])|\b(?:rupees|money|payment)\b|भुगतान/i;
const PAYER_CLAUSE = new RegExp(
  ` from (?!${SUMMARY_OR_REWARD})[^\\n]{0,120}?(?= (?:has|is|was|as|for) |\\n|$)`,
  'gi'
);
const SETTLEMENT_OR_PURCHASE = /your (?:bank account|order)|wallet|balance/i;
const OWN_PAYMENT = /^payment of/i;
const TIME_OF_DAY = /\d:\d\d/;
const EMOJI = '(?:[\\u2600-\\u27bf]|[\\ud83c-\\ud83e][\\udc00-\\udfff]){1,8}';
// A trailing emoji needs its space: one that touches the amount may be a styled digit.
const OUTER_EMOJI = new RegExp(`^${EMOJI} ?| ${EMOJI}$`, 'g');

function normalizeField(text: string): string {
  return normalizeMessage(text).replace(OUTER_EMOJI, '');
}

/**
 * "₹25 received" also starts rewards, summaries, settlements and receipts,
 * so a sentence with no payer needs more evidence.
 */
function isNamelessLookAlike(
  rule: ParserRule,
  title: string,
  text: string
): boolean {
  return rule.field === 'title'
    ? !TIME_OF_DAY.test(title)
    : getPattern(OTHER_SUBJECT).test(text) ||
        SETTLEMENT_OR_PURCHASE.test(text) ||
        (CONSUMER_APPS.has(rule.packageName) && OWN_PAYMENT.test(text));
}

/** Returns why a sentence that a rule has read cannot be trusted, or null. */
function findDoubt(
  rule: ParserRule,
  title: string,
  { amountPaise }: PaymentFacts
): ReviewReason | null {
  if (rule.isChatStyle) {
    return 'chatStyle';
  }
  const titleAmount =
    rule.field === 'text'
      ? findAmount(title.replace(PAYER_CLAUSE, ''))
      : undefined;
  return (titleAmount ?? amountPaise) === amountPaise ? null : 'unreadable';
}

function applyRule(
  rule: ParserRule,
  { title, text }: NotificationEvent
): { facts: PaymentFacts; sentence: string } | null {
  if (
    rule.titlePattern !== null &&
    !getPattern(rule.titlePattern).test(title)
  ) {
    return null;
  }
  const fields = { title, text, titleAndText: `${title}\n${text}` };
  const match = getPattern(rule.pattern).exec(fields[rule.field]);
  if (!match) {
    return null;
  }
  const payer = match[rule.partyGroup] ?? '';
  const notAName =
    rule.partyGroup > rule.amountGroup ? SENTENCE_CONTINUES : EARLIER_SENTENCE;
  const isOtherSentence =
    payer === ''
      ? isNamelessLookAlike(rule, title, text)
      : notAName.test(payer);
  if (isOtherSentence) {
    return null;
  }
  const readGroup = (group: number | null) =>
    group === null ? null : (match[group] ?? null);
  const facts = {
    amountPaise: parsePrintedAmount(match[rule.amountGroup] ?? ''),
    partyName: cleanPayerName(payer),
    upiApp: rule.upiApp,
    upiRef: readGroup(rule.refGroup),
    appTransactionId: readGroup(rule.appIdGroup),
  };
  return { facts, sentence: match[0].trim() };
}

/** Keeps the title and the matched sentence, and nothing of a chat-style line. */
function createRetainedEvent(
  event: NotificationEvent,
  rule: ParserRule,
  sentence: string
): NotificationEvent {
  const texts = {
    title: '',
    text: sentence,
    titleAndText: sentence.slice(event.title.length + 1),
  };
  return rule.isChatStyle
    ? { ...event, title: '', text: '' }
    : { ...event, text: texts[rule.field] };
}

/** Sends a notification that no rule reads to Review when the app's own words suggest money in. */
function classifyUnmatched(
  event: NotificationEvent,
  rules: NonEmptyArray<ParserRule>
): ParseResult {
  const { packageName, title } = event;
  const isAppTitle = getPattern(getTitlePattern(packageName)).test(title);
  const isHidden =
    (isAppTitle || title === '') && HIDDEN_BY_ANDROID.test(event.text);
  const isAppText =
    isAppTitle &&
    !event.isConversation &&
    rules.some((rule) => rule.field === 'text');
  const text = isAppText || isHidden ? event.text : '';
  const appWords = `${title}\n${text}`.replace(PAYER_CLAUSE, '');
  const amountPaise = findAmount(appWords);
  const looksLikeMoneyIn =
    MONEY_IN.test(appWords) &&
    (isAppTitle ? MONEY.test(appWords) : amountPaise !== undefined) &&
    !getPattern(OTHER_SUBJECT).test(appWords);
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
  for (const appRule of rules) {
    const rule = event.isConversation
      ? { ...appRule, isChatStyle: true }
      : appRule;
    const match = applyRule(rule, event);
    if (match) {
      const { facts, sentence } = match;
      return createParseResult(
        facts,
        findDoubt(rule, event.title, facts),
        createRetainedEvent(event, rule, sentence)
      );
    }
  }
  return classifyUnmatched(event, rules);
}
