import type { UpiApp } from './records';

export interface NotificationEvent {
  packageName: string;
  title: string;
  text: string;
  postedAt: number;
  key?: string;
  when?: number;
  /** A chat or a list of messages: a customer can have typed both `title` and `text`. */
  isConversation?: boolean;
  /** Set when the phone regained data in the two minutes before `postedAt`. */
  offlineSince?: number;
}

export interface SmsEvent {
  sender: string;
  body: string;
  receivedAt: number;
  sentAt?: number;
}

export type IncomingEvent = NotificationEvent | SmsEvent;

/** The facts that a parser reads from an event's text. */
export interface ParsedPayment {
  amountPaise: number;
  /** Empty when the payer is unknown. */
  partyName: string;
  upiApp: UpiApp;
  upiRef: string | null;
  appTransactionId: string | null;
}

export type ReviewReason =
  | 'overLimit'
  | 'unreadable'
  | 'hidden'
  | 'noReference'
  | 'chatStyle'
  | 'unknownSender';

/** A message that looks like money in but cannot be recorded. */
export interface DoubtfulPayment extends Omit<ParsedPayment, 'amountPaise'> {
  reason: ReviewReason;
  amountPaise: number | null;
  /** The event with every field that a customer could have typed blanked. */
  retainedEvent: IncomingEvent;
}

export type ParseResult =
  | { kind: 'payment'; payment: ParsedPayment }
  | { kind: 'review'; doubtfulPayment: DoubtfulPayment }
  | { kind: 'ignored' };

export type EventParser = (event: IncomingEvent) => ParseResult;
