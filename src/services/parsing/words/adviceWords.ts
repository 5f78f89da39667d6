import { compilePattern, joinWords } from '../patterns';

const ADVICE_VERB =
  'call|dial|sms(?! that| say| alert| charge)|contact|whatsapp|fwd|forward|report|quote|raise|block|click|tap|visit|log ?in|download|get|use|apply|enjoy(?! your)|link|refer|earn|win|try|open|check|view|track|explore|register|activate|switch|upgrade|invest|save|grow|stay|keep|avail(?! ?\\.? ?bal)';

/** Starts advice or an advert. The rest of its sentence is not about this transaction. */
export const ADVICE_START = compilePattern(
  joinWords(
    "if|in ?case|unless|never|do not|don'?t|always|beware|not (?:you|u|yours?|done|expect[a-z]*|recogni[a-z]*)",
    `(?<=(?:^|[-,;)]) ?)(?:for|to)(?= [a-z].{0,80}\\b(?:${ADVICE_VERB})\\b)`,
    'for (?:any|more|other|help|queries|query|details|assistance|support|disputes?|feedback)|to (?:report|block|dispute|know|raise)',
    'you (?:can|may|are (?:requested|advised))|no (?:action|mdr)|helpline|toll ?free',
    // An imperative starts its clause.
    `(?=(?:${ADVICE_VERB})\\b)(?<!\\b(?!please|pls|plz|kindly|now|and|or|just)[a-z]+ )[a-z]+`
  ),
  '\\bcall\\d|यदि|अगर|कृपया'
);

/** Marks its whole sentence as advice or an advert, wherever it stands. */
export const ADVICE_SIGN = compilePattern(
  '%|t&c',
  joinWords(
    'up ?to|starting|eligible|pre-?approved|offers?|free|otp|pin|kyc|fraud[a-z]*|nominee|points',
    'transactions|txns|credits|requests|may(?! \\d)(?<!\\d.may)|any|next (?:week|month)'
  ),
  'करें|करा|बताएं|karein'
);

/** Sentences that seem to be about the transaction and do not change its meaning. */
export const BOILERPLATE = compilePattern(
  '\\b(?:will|shall) be (?:settled|included)\\b',
  '\\bsettlement(?: (?:will|shall|by|in|tomorrow)|:? t\\+)',
  '\\b(?:system|auto|computer)[ -]?generated|automated (?:message|sms|alert)',
  '\\?$'
);
