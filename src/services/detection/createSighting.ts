import {
  MAX_NAME_LENGTH,
  MAX_NOTIFICATION_KEY_LENGTH,
} from '../../../protocol/records';
import type { IncomingEvent, ParsedPayment } from '../../types/detection';
import type { Transaction } from '../../types/records';
import { MINUTE_MS } from '../../utils/durations';
import { createNameKey } from '../../utils/names';
import { truncateText } from '../../utils/text';
import { createTransaction } from '../store/recordChanges';
import { getEventTime, isNotificationEvent } from './incomingEvent';

const SURROGATES = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

/** Drops unpaired surrogates. SQLite alters them, so the stored text would not match a redelivery's. */
function sanitizeText(text: string, maxLength: number): string {
  return truncateText(text.replace(SURROGATES, '$1'), maxLength);
}

/** Keeps the facts of `event` and none of its raw text. */
export function createSighting(
  event: IncomingEvent,
  payment: ParsedPayment,
  deviceId: string,
  now: number
): Transaction {
  const occurredAt = getEventTime(event);
  const partyName = sanitizeText(payment.partyName, MAX_NAME_LENGTH);
  const minute = Math.floor(occurredAt / MINUTE_MS);
  const sighting = createTransaction(
    {
      amountPaise: payment.amountPaise,
      upiApp: payment.upiApp,
      upiRef: payment.upiRef,
      appTransactionId: payment.appTransactionId,
      partyName,
      direction: 'received',
      source: isNotificationEvent(event) ? 'notification' : 'sms',
      occurredAt,
      deviceId,
      rawHash: payment.upiRef
        ? `ref:${payment.upiRef}`
        : `${payment.amountPaise}:${minute}:${truncateText(createNameKey(partyName), MAX_NAME_LENGTH)}`,
    },
    now
  );
  if (isNotificationEvent(event)) {
    sighting.notificationKey = event.key
      ? sanitizeText(event.key, MAX_NOTIFICATION_KEY_LENGTH)
      : null;
    sighting.notificationWhen = event.when ?? null;
    sighting.offlineSince = event.offlineSince ?? null;
  } else {
    sighting.sentAt = event.sentAt ?? null;
  }
  return sighting;
}
