import { compilePattern, joinAlternatives } from '../patterns';

const UNDONE = 'revers(?:al|ed)|refund(?:ed)?|failed|declined|unsuccessful';
const NOT_A_PAYMENT = compilePattern(
  `\\b(?=[a-z]{2})${joinAlternatives(
    UNDONE,
    'rev|rvsl|rrc|drc|(?:cr)?adj|ret|return(?:ed)?|failure|timed? ?out|rejected|cancell?ed|expired|chargeback|credited back|re-credited|disputed|compensation|adjustment|penalty',
    'request(?:ed|s)?|mandate|autopay|pending|on hold|(?:will|shall|would|to|not) (?:be|get)|not (?:yet |been )?(?:credited|received)',
    'cash ?back|rewards?|bonus|offer|pre-approved|voucher|incentive|commission',
    'settle(?:ment|d)|payout|(?:upi)?lite|top-?up|wallet|(?:un)?blocked|ipo|lien|application|complaint',
    // SBI's narration of a refund.
    'upi/ref(?=/)',
    '(?:bob|one|super)?card|cc(?! a/c)|credit line|loan|emi|bill|interest|int|salary|dividend|subsidy|pension|maturity|(?:fixed|recurring|term) deposit',
    'closure|proceeds|sweep|redemption|disburs(?:al|ed|ement)|fd|rd',
    'fastag|demat|ppf|policy|premium|gift',
    'otp (?:is|for|\\d+)|is (?:your|the) otp'
  )}\\b`,
  'वापस|रिफंड|विफल|असफल|ब्याज|कैशबैक|कार्ड|ऋण|सब्सिडी'
);
const UNDONE_AFTERWARDS = compilePattern(`\\b(?:${UNDONE}|cash ?back for)\\b`);
const ADVICE =
  /\b(?:if|in case|for|never|do not|don't|beware|call|get|use|not (?:you|u))\b/i;
const STATEMENT_END =
  /(?<!\b(?:rs|inr|no|ref|cr|a\/c))[.!](?!\d)|\n|\b(?:never|not (?:you|u)|if not|call|helpline|download|in case)\b/i;
const OTHER_CHANNEL =
  /\b(?:n?ach|ecs|aeps|apbs|dbt|swift|che?q(?:ue)?|cash|atm|cdm)(?:cr)?(?![a-z])/i;
const OTHER_NARRATION = /^\W{0,3}info\b(?!.{0,24}(?:upi|p2[apm]|@))/i;
const PURPOSE_AS_PAYER =
  /\bsalary\b(?!.*@)|\b(?:subsidy|pension|dividend|interest|reversal|refund|cashback|settlement|disburs(?:al|ement)|proceeds)$/i;
const BANK_TRANSFER = /\b(?:imps|neft|rtgs)/i;

/** Returns `bankText` up to the end of the sentence at `lastFactIndex`. Adverts and advice follow it. */
export function getStatement(bankText: string, lastFactIndex: number): string {
  const offset = bankText.slice(lastFactIndex).search(STATEMENT_END);
  return offset < 0 ? bankText : bankText.slice(0, lastFactIndex + offset);
}

function matchesBeforeAdvice(footer: string, pattern: RegExp): boolean {
  const index = footer.search(pattern);
  return index >= 0 && !ADVICE.test(footer.slice(0, index));
}

/** True for a reversal, refund, request, promise, reward, settlement, card bill or the like. */
export function isOtherCredit(statement: string, footer: string): boolean {
  return (
    NOT_A_PAYMENT.test(statement) ||
    matchesBeforeAdvice(footer, UNDONE_AFTERWARDS)
  );
}

/** True for a payer such as "LPG SUBSIDY", which may be a firm or the reason for the credit. */
export function readsAsPurpose(payerName: string): boolean {
  return PURPOSE_AS_PAYER.test(payerName);
}

export function namesOtherRail(statement: string, footer: string): boolean {
  return (
    BANK_TRANSFER.test(statement) ||
    OTHER_CHANNEL.test(statement) ||
    matchesBeforeAdvice(footer, BANK_TRANSFER) ||
    OTHER_NARRATION.test(footer)
  );
}
