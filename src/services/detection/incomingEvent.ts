import type { IncomingEvent, NotificationEvent } from '../../types/detection';
import { SECOND_MS } from '../../utils/durations';

/** The inbox and the live broadcast report slightly different times for one SMS. */
export const REDELIVERY_WINDOW_MS = 30 * SECOND_MS;
/** Android truncates a notification field at 5,120 characters; a ten-part SMS has 1,530. */
export const MAX_EVENT_FIELD_LENGTH = 8192;
const MAX_PAYLOAD_LENGTH = 16 * MAX_EVENT_FIELD_LENGTH;
const MAX_EVENT_TIME = Date.UTC(2200, 0);

function isEventText(value: unknown): value is string {
  return typeof value === 'string' && value.length <= MAX_EVENT_FIELD_LENGTH;
}

/** Android reports an unknown time as 0. */
function readTime(value: unknown): number | undefined {
  return typeof value === 'number' && value >= 1 && value < MAX_EVENT_TIME
    ? Math.floor(value)
    : undefined;
}

/** Returns null for a malformed or oversized event. An invalid optional field is dropped. */
export function validateEvent(value: unknown): IncomingEvent | null {
  if (typeof value !== 'object' || value === null) {
    return null;
  }
  const fields: Partial<Record<string, unknown>> = value;
  const { packageName, sender, body, key } = fields;
  const title = fields.title ?? '';
  const text = fields.text ?? '';
  const postedAt = readTime(fields.postedAt);
  if (
    postedAt &&
    isEventText(packageName) &&
    isEventText(title) &&
    isEventText(text)
  ) {
    return {
      packageName,
      title,
      text,
      postedAt,
      key: isEventText(key) && key !== '' ? key : undefined,
      when: readTime(fields.when),
      isConversation: fields.isConversation === true || undefined,
      offlineSince: readTime(fields.offlineSince),
    };
  }
  const receivedAt = readTime(fields.receivedAt);
  if (receivedAt && isEventText(sender) && isEventText(body)) {
    return { sender, body, receivedAt, sentAt: readTime(fields.sentAt) };
  }
  return null;
}

/** Returns null for a payload that is oversized, not JSON, or not a valid event. */
export function decodeEvent(payload: string): IncomingEvent | null {
  if (payload.length > MAX_PAYLOAD_LENGTH) {
    return null;
  }
  try {
    return validateEvent(JSON.parse(payload));
  } catch {
    return null;
  }
}

export function isNotificationEvent(
  event: IncomingEvent
): event is NotificationEvent {
  return 'packageName' in event;
}

export function getEventTime(event: IncomingEvent): number {
  return isNotificationEvent(event) ? event.postedAt : event.receivedAt;
}
