import type { UpiApp } from './records';

export interface ParserRule {
  packageName: string;
  upiApp: UpiApp;
  pattern: string;
  amountGroup: number;
  partyGroup: number;
  refGroup: number | null;
}
