import type { NotificationEvent } from '../../../types/detection';
import type { ParserRule } from '../../../types/parserRule';
import { compilePattern, getCachedPattern } from '../patterns';
import {
  cleanPayerName,
  parsePrintedAmount,
  type PaymentFacts,
} from '../paymentFacts';
import { CURRENCY } from '../vocabulary';
import {
  isBankName,
  isChannelPhrase,
  isProseWord,
  listUnknownWords,
} from '../words/classifyWords';
import { CONSUMER_APPS, hasOtherTopic } from './titles';

export interface RuleMatch {
  facts: PaymentFacts;
  sentence: string;
}

// Case-sensitive: in lower case these words continue the app's sentence and are no part of a name.
const APP_WORDS_AFTER_NAME =
  /[?%]| (?:customers|account)\b|\((?:[Pp]ending|[Ff]ailed|[Rr]e[fv]|[Tt]est|[Ss]ample|[Cc]ashback)/;
const CHANNEL_OR_SHOP =
  / (?:(?:via|using|through) [^.]{1,24}|(?:at|to|on)(?: [A-Z\d]\S*)+)$/;
const EARLIER_SENTENCE = compilePattern(
  `${CURRENCY}\\.? ?\\d.*[.!,·•|] `,
  '["“]| [\'‘]'
);
const SETTLEMENT_OR_PURCHASE =
  /(?:bank|your) (?:account|a\/c|order)|wallet|balance/i;
const OWN_PAYMENT = /^payment of/i;
const TIME_OF_DAY = /\d:\d\d/;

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
    : listUnknownWords(title).some((word) => /[a-z]/i.test(word)) ||
        hasOtherTopic(text) ||
        SETTLEMENT_OR_PURCHASE.test(text) ||
        (CONSUMER_APPS.has(rule.packageName) && OWN_PAYMENT.test(text));
}

/** True when what the rule took for the payer includes more of the app's sentence. */
function hasAppWords(rule: ParserRule, partyName: string): boolean {
  const proseWords = partyName.split(' ').filter(isProseWord);
  if (rule.partyGroup < rule.amountGroup) {
    // A name can imitate the sentence's own verb, and must not hide the payment by that.
    return (
      EARLIER_SENTENCE.test(partyName) ||
      proseWords.some((word) => !/^(?:has|paid|sent)$/.test(word))
    );
  }
  return (
    APP_WORDS_AFTER_NAME.test(partyName) ||
    proseWords.length > 0 ||
    isChannelPhrase(partyName) ||
    isBankName(partyName)
  );
}

export function applyRule(
  rule: ParserRule,
  { title, text }: NotificationEvent
): RuleMatch | null {
  if (
    rule.titlePattern !== null &&
    !getCachedPattern(rule.titlePattern).test(title)
  ) {
    return null;
  }
  const field = { title, text, titleAndText: `${title}\n${text}` }[rule.field];
  const match =
    getCachedPattern(rule.keywordPattern).test(field) &&
    getCachedPattern(rule.pattern).exec(field);
  if (!match) {
    return null;
  }
  const payer = match[rule.partyGroup] ?? '';
  const partyName = cleanPayerName(payer.replace(CHANNEL_OR_SHOP, ''));
  const isOtherSentence =
    payer === ''
      ? isNamelessLookAlike(rule, title, text)
      : hasAppWords(rule, partyName);
  if (isOtherSentence) {
    return null;
  }
  const readGroup = (group: number | null) =>
    group === null ? null : (match[group] ?? null);
  const facts = {
    amountPaise: parsePrintedAmount(match[rule.amountGroup] ?? ''),
    partyName,
    upiApp: rule.upiApp,
    upiRef: readGroup(rule.refGroup),
    appTransactionId: readGroup(rule.appIdGroup),
  };
  return { facts, sentence: match[0].trim() };
}
