import type { NotificationEvent, SmsEvent } from '../../src/types/detection';
import { createPhonePeNotification } from './events';

export function createHiddenNotification(
  fields: Partial<NotificationEvent> = {}
): NotificationEvent {
  return createPhonePeNotification({
    title: 'PhonePe',
    text: 'Sensitive notification content hidden',
    ...fields,
  });
}

export function createChatStyleNotification(
  fields: Partial<NotificationEvent> = {}
): NotificationEvent {
  return createPhonePeNotification({
    title: 'Ravi K: Ravi K',
    text: 'sent ₹250 to you.',
    ...fields,
  });
}

export function createSmsWithoutReference(
  fields: Partial<SmsEvent> = {}
): SmsEvent {
  return {
    sender: 'AD-UCOBNK-S',
    body: 'A/c XX4410 credited with Rs.250.00 from RAVI K via UPI.',
    receivedAt: Date.now(),
    ...fields,
  };
}
