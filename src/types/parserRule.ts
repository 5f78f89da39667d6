import type { UpiApp } from './records';

/** One sentence of one payment app. Patterns are case-insensitive and match normalised text. */
export interface ParserRule {
  packageName: string;
  upiApp: UpiApp;
  /** What `pattern` is matched against. `titleAndText` joins the two with a line break. */
  field: 'title' | 'text' | 'titleAndText';
  /** The rule applies only when the title matches. */
  titlePattern: string | null;
  /** A short pattern that every match of `pattern` contains. It spares a cold start from compiling the rest. */
  keywordPattern: string;
  pattern: string;
  amountGroup: number;
  partyGroup: number;
  refGroup: number | null;
  /** The group of the payment app's own transaction id. */
  appIdGroup: number | null;
  /** True when a customer could type the same sentence. A match then goes to Review. */
  isChatStyle: boolean;
}
