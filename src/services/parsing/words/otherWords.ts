import { compileGlobalPattern, compilePattern, joinWords } from '../patterns';
import { CURRENCY } from '../vocabulary';

/** Banks abbreviate by dropping vowels and endings, so `stems` match with any ending. */
function joinStems(...stems: string[]): string {
  return `(?:${stems.join('|')})[a-z]*`;
}

/** Words which say, wherever they stand, that the money was returned, never came, or is the bank's. */
export const STRONG_DENIAL = compilePattern(
  joinWords(
    joinStems(
      '(?:upi|auto)?(?:re?ve?r?sa?l|revers|revert|re?fu?nd)|re-?credit|reimb|recall|recover|charge ?back|compensat',
      'fail|declin|unsuccess|reject|abort|cancel|expir|revok|bounce|dishono|void',
      'ca?sh ?ba?c?k|reward|incentiv|sett?l|stl?mn?t|stlm'
    ),
    '(?:upi|auto)?(?:rev|ret|rtn)|upi/ref(?=/)|rrc|drc|tcc|(?:cr)?adj|contra|return(?:ed)?|timed? ?out',
    "(?:could|did|was|were|has|have)(?: not|n't)|on hold|(?:amount|amt|min|minimum|total) due"
  ),
  'वापस|रिफंड|रिवर्स|विफल|असफल|कैशबैक|परत|अयशस्वी'
);

/** Words which say the same in a clause about the transaction. */
export const DENIAL = compilePattern(
  STRONG_DENIAL.source,
  joinWords(
    joinStems(
      'adjust|restor|disput|wrong|erroneous|error|mistak|rectif',
      'await|attempt|queue|provisional|unconfirm|request|incomplete|suspend'
    ),
    "not|cannot|[a-z]+n't|unable|no (?:amount|credit|money|funds?|payment)|(?<!welcome )back|money out|outward|outgoing",
    'pending|(?:with)?held|expected|upcoming|scheduled(?! bank)|deemed|processing|(?:in|under) (?:process|progress)|approval',
    'will|shall|would|(?:to|may|can) be|(?:is|are) being|to receive|collect|req|nahi|bonus|salary'
  ),
  'नहीं|लंबित|अनुरोध|जाएग|जाएंग'
);

/** Words for something other than a payment into the owner's account. Adverts use them too. */
export const OTHER_SUBJECT = compilePattern(
  joinWords(
    joinStems(
      'instal?lment|repay|borrow|disburs|redeem|redemption|maturit|matured|subsid|subvention|recharg|verif|validat|remind'
    ),
    '[a-z]*card(?:member|holder)?|cc|credit line|line of credit|pay ?later|loan|emi|bill|outstanding|dues?',
    '(?:avl|avbl|available)(?: credit)? (?:limit|lmt)|debit|purchase|initiated',
    'interest|int|dividend|pension|scholarship|wages|arrears|commission|payout|closure|proceeds|sweep|mdr|waive[rd]',
    '(?:fixed|recurring|term) deposit|fd|rd|ppf|nps|sip|samriddhi (?:a/c|account)|demat|trading|folio|policy|premium|insurance|claim|tax|tds|penalty',
    '(?:upi)?lite|top-?up|wallet|prepaid|fastag|cbdc|e-?rup(?:i|ee)|digital rupee|voucher|gift|offer|promo|prize|referral|standing instruction|pre-approved',
    'mandate|autopay|(?:un)?blocked|ipo|lien|application|complaint|otp|statement|summary|test|sample|demo|penny drop|duplicate|correction'
  ),
  'ब्याज|कार्ड|ऋण|लोन|सब्सिडी|वेतन|पेंशन|वॉलेट'
);

/** Ways other than UPI by which money reaches an account. */
export const OTHER_RAIL = compilePattern(
  '\\b(?:i\\.?m\\.?p\\.?s|n\\.?e\\.?f\\.?t|r\\.?t\\.?g\\.?s)',
  '\\b(?:n?ach|ecs|aeps|apbs?|dbt|pfms|swift|(?<!upi )remittance|che?q(?:ue)?|clg|cash|atm|cdm|bna|icd|(?<!upi )pos|inft?|tpt|ift|draft|mmid|visa|internal)(?:cr)?(?![a-z])',
  joinWords(
    'subject to (?:clear(?:ing|ance)|reali[sz]ation)|(?:net|internet) ?banking|immediate payment|aadhaa?r (?:pay|enabled)'
  ),
  'आईएमपीएस|एनईएफटी|नकद'
);

/** Phrases of a payment's alert that contain one of the words above. */
export const HARMLESS_PHRASES = compileGlobalPattern(
  '(?:https?://|www\\.|\\b[a-z]{2,20}\\.[a-z]{2,7}/(?<!upi/|\\.a/))\\S*[^\\s.]',
  joinWords(
    '(?:cd)?cc(?= a/c| acc|-x)|(?:cash credit|salary)(?= a/c| acc)',
    'incl\\.?(?: of)? chq in clg',
    `(?:lien|uncleared)(?= (?:amt|amount|bal)?:? ?${CURRENCY})`,
    'dr(?=/cr)|dr(?<=bal.{1,24}\\d ?dr)',
    // The payer's side of a credit.
    '(?:and dr|by debit(?: to| of)?)(?! (?:to |of )?y?o?ur)(?<=\\b(?:cr|credited)\\b.{1,100})',
    '(?:bill|invoice|order) (?:no|id|ref)|invoice(?= #?\\d)|by order of',
    '(?:using|via|through) (?:a )?rupay(?: credit)? card|rupay credit card(?= on upi\\))|settled(?= instantly)|(?:zero|no) (?:settlement )?(?:charges|fees)',
    'initiated(?= by)(?<=(?:credited|effected).{1,100})|initiated(?= by .{1,4} (?:is|was|has been) (?:completed|successful|credited))',
    // A request of the owner's that the payer has met.
    '(?:your|ur) (?:upi )?(?:collect |payment |money )?request(?: to)?(?=[^\\n]{0,60} (?:is|was|has been) (?:approved|accepted|paid)\\b)',
    '(?:approved|accepted|paid) (?:yo)?ur (?:upi )?(?:collect |payment |money )?request(?: and paid)?',
    '(?:accepted|paid)(?<=request.{0,80} (?:is|was|has been) [a-z]+)'
  )
);
