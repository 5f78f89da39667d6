import type { NotificationEvent, ParseResult } from '../../../types/detection';
import type { ParserRule } from '../../../types/parserRule';
import type { NonEmptyArray } from '../../../utils/collections';
import { memoizeByString } from '../../../utils/memoize';
import { normalizeMessage } from '../normalizeMessage';
import { compilePattern } from '../patterns';
import {
  cleanPayerName,
  createParseResult,
  IGNORED,
  parsePrintedAmount,
  type PaymentFacts,
} from '../paymentFacts';
import { findAmount } from '../sms/amount';
import { getTitlePattern, OTHER_SUBJECT } from './titles';

// Compiled on first use: a cold start pays only for the app that posted.
const getPattern = memoizeByString(compilePattern);

// Case-sensitive: in lower case these words continue the app's sentence and are no part of a name.
const SENTENCE_CONTINUES =
  / (?:has|have|is|was|will|could|as|for|towards) |[A-Z].* (?:failed|declined|reversed|refunded|pending)$/;
const HIDDEN_BY_ANDROID = /^(?:sensitive notification )?contents? hidden\.?$/i;
const MONEY_IN =
  /\b(?:received|credited|(?:paid|sent) you|to your bank)\b|प्राप्त|मिले|जमा/i;
const MONEY = /₹|\b(?:rs|inr)(?![a-z])|\b(?:rupees|money|payment)\b|भुगतान/i;
const PAYER_CLAUSE = / from [^\n]{0,120}?(?= (?:has|is|was|as|for) |\n|$)/g;

function applyRule(
  rule: ParserRule,
  { title, text }: NotificationEvent
): PaymentFacts | null {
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
  // A title such as "₹25 received" also heads cashback and refunds.
  const isBareTitle = rule.field === 'title' && payer === '';
  const isPayerLast = rule.partyGroup > rule.amountGroup;
  if (isBareTitle || (isPayerLast && SENTENCE_CONTINUES.test(payer))) {
    return null;
  }
  const readGroup = (group: number | null) =>
    group === null ? null : (match[group] ?? null);
  return {
    amountPaise: parsePrintedAmount(match[rule.amountGroup] ?? ''),
    partyName: cleanPayerName(payer),
    upiApp: rule.upiApp,
    upiRef: readGroup(rule.refGroup),
    appTransactionId: readGroup(rule.appIdGroup),
  };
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
  const isAppText = isAppTitle && rules.some((rule) => rule.field === 'text');
  const text = isAppText || isHidden ? event.text : '';
  const appWords = `${title}\n${text}`.replace(PAYER_CLAUSE, '');
  const looksLikeMoneyIn =
    MONEY_IN.test(appWords) &&
    MONEY.test(appWords) &&
    !getPattern(OTHER_SUBJECT).test(appWords);
  if (!isHidden && !looksLikeMoneyIn) {
    return IGNORED;
  }
  return createParseResult(
    {
      amountPaise: findAmount(appWords) ?? null,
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
    title: normalizeMessage(rawEvent.title),
    text: normalizeMessage(rawEvent.text),
  };
  for (const rule of rules) {
    const facts = applyRule(rule, event);
    if (facts) {
      return createParseResult(facts, rule.isChatStyle ? 'chatStyle' : null, {
        ...event,
        title: rule.isChatStyle ? '' : event.title,
        text: rule.field === 'text' ? event.text : '',
      });
    }
  }
  return classifyUnmatched(event, rules);
}
