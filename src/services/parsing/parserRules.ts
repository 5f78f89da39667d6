import type { ParserRule } from '../../types/parserRule';

/** Raise it with every change to the rules or the SMS grammar. */
export const RULES_VERSION = 1;

export const BUNDLED_RULES: ParserRule[] = [
  {
    packageName: 'com.phonepe.app',
    upiApp: 'phonepe',
    pattern:
      '^₹([0-9,.]+) received from ([^.]+)(?:\\. UPI Ref No ([0-9]{12}))?$',
    amountGroup: 1,
    partyGroup: 2,
    refGroup: 3,
  },
];
