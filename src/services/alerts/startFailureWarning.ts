import { Mutex } from 'async-mutex';
import type { Device } from '../../types/device';
import { decodeEvent } from '../detection/incomingEvent';
import { visitQueuedEvents } from '../detection/visitQueuedEvents';
import { createEventParser } from '../parsing/createEventParser';
import { BUNDLED_RULES } from '../parsing/parserRules';
import { loadSettings } from '../settings/settingsStore';
import { createTranslations } from '../settings/translations';
import { createAnnouncer } from './announcer';
import { createLocalAlertChannel } from './localAlertChannel';
import { loadVoiceSelector } from './voiceSelector';

async function findLastPaymentEventId(device: Device): Promise<string | null> {
  const parseEvent = createEventParser(BUNDLED_RULES);
  let eventId: string | null = null;
  await visitQueuedEvents(device.eventQueue, async ({ id, payload }) => {
    const event = decodeEvent(payload);
    if (event && parseEvent(event).kind === 'payment') {
      eventId = id;
    }
  });
  return eventId;
}

/** Returns a function that warns of each queued payment while the services cannot start. It needs no store. */
export function createStartFailureWarning(
  device: Device
): (startError: unknown) => Promise<void> {
  const mutex = new Mutex();
  let warnedEventId: string | null = null;
  return (startError) =>
    mutex.runExclusive(async () => {
      const eventId = await findLastPaymentEventId(device);
      if (eventId === null || eventId === warnedEventId) {
        return;
      }
      const settings = await loadSettings(device.keyValueStorage);
      const services = {
        device,
        settings,
        i18n: await createTranslations(settings),
      };
      const voices = await loadVoiceSelector(services);
      const channel = createLocalAlertChannel(services, voices);
      const announcer = createAnnouncer(services, channel, voices);
      warnedEventId = eventId;
      announcer.announceFailure(eventId, startError);
      await announcer.waitUntilIdle();
    });
}
