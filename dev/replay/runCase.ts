import {
  getEventTime,
  isNotificationEvent,
  validateEvent,
} from '../../src/services/detection/incomingEvent';
import { listReviewItems } from '../../src/services/review/listReviewItems';
import { rowCodec } from '../../src/services/store/transactionTable';
import { parseUpiLink } from '../../src/services/upi/upiLink';
import type { TransactionRow } from '../../src/types/records';
import { startNodePhone, type NodePhone } from '../node/nodePhone';
import type { CodeCase, EventCase, ReplayCase } from './replayCase';

export interface CaseResult {
  /** The line for standard output. */
  output: object;
  /** How the result differs from the case's `expect`. */
  differences: string[];
}

/** Receives the phone and its rows before the store is closed. */
export type PhoneInspector = (
  phone: NodePhone,
  rows: TransactionRow[]
) => Promise<void>;

type Fields = Record<string, unknown>;

/** An undefined `expected` is not compared. */
function compareValue(
  name: string,
  expected: unknown,
  actual: unknown
): string[] {
  return expected === undefined ||
    JSON.stringify(expected) === JSON.stringify(actual)
    ? []
    : [
        `${name}: expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`,
      ];
}

function compareFields(
  name: string,
  expected: Fields,
  actual: Fields
): string[] {
  return Object.entries(expected).flatMap(([field, value]) =>
    compareValue(`${name}.${field}`, value, actual[field])
  );
}

function comparePayments(
  expected: Fields[] | undefined,
  actual: Fields[]
): string[] {
  return expected?.length === actual.length
    ? expected.flatMap((fields, index) =>
        compareFields(`payments[${index}]`, fields, actual[index] ?? {})
      )
    : compareValue('payments', expected, actual);
}

function runCodeCase({ id, code, expect }: CodeCase): CaseResult {
  const link = parseUpiLink(code);
  const payee = link && {
    pa: link.address,
    pn: link.name || null,
    amountPaise: link.amountPaise,
  };
  return {
    output: { id, payee },
    differences:
      expect && payee
        ? compareFields('payee', expect, payee)
        : compareValue('payee', expect, payee),
  };
}

async function deliverEvent(
  phone: NodePhone,
  rawEvent: unknown
): Promise<void> {
  const event = validateEvent(rawEvent);
  if (!event) {
    return;
  }
  phone.updateState({ fixedTime: getEventTime(event) });
  if (isNotificationEvent(event)) {
    await phone.postNotification(event);
  } else if ((rawEvent as Fields).imported === true) {
    phone.addToInbox([event]);
    await phone.services.smsImporter.importInbox();
  } else {
    await phone.receiveSms(event);
  }
}

async function runEventCase(
  { id, events, expect = {} }: EventCase,
  inspectPhone?: PhoneInspector
): Promise<CaseResult> {
  const phone = await startNodePhone();
  const { services } = phone;
  for (const event of events) {
    await deliverEvent(phone, event);
  }
  const rows = await services.store.read(({ connection }) =>
    rowCodec.selectRecords(connection, 'true ORDER BY occurredAt, groupId', [])
  );
  const reviewReasons = (await listReviewItems(services))
    .map((item) => item.reason)
    .reverse();
  await inspectPhone?.(phone, rows);
  await services.store.close();

  const payments = rows.map(
    ({ amountPaise, partyName, upiRef, upiApp, source, occurredAt }) => ({
      amountPaise,
      partyName,
      upiRef,
      upiApp,
      source,
      occurredAt,
    })
  );
  const announced = phone.listSpokenTexts();
  return {
    output: { id, payments, announced },
    differences: [
      ...comparePayments(expect.payments, payments),
      ...compareValue(
        'announced',
        expect.announced,
        typeof expect.announced === 'number' ? announced.length : announced
      ),
      ...compareValue('review', expect.review, reviewReasons),
      ...phone.outputs.flatMap((output) =>
        output.kind === 'error' ? output.text : []
      ),
    ],
  };
}

/** Runs one case on the real services and an empty store. */
export async function runCase(
  replayCase: ReplayCase,
  inspectPhone?: PhoneInspector
): Promise<CaseResult> {
  return 'code' in replayCase
    ? runCodeCase(replayCase)
    : runEventCase(replayCase, inspectPhone);
}
