import type { TFunction } from 'i18next';
import type { AlertChannel, BeforeSpeech } from '../../types/alerts';
import type { Transaction } from '../../types/records';
import { createId } from '../../utils/ids';
import type { AlertServices } from '../coreServices';
import { isDiskFullError } from '../store/storeErrors';
import { formatBacklogSentence, formatPaymentSentence } from './spokenText';
import type { VoiceSelector } from './voiceSelector';

/** Composes alerts in the voice language and queues them on the channel without waiting. */
export interface Announcer {
  announcePayment(payment: Transaction, beforeSpeech: BeforeSpeech): void;
  /** Announces one summary; does nothing for no payments. */
  announceBacklog(
    payments: readonly Transaction[],
    beforeSpeech: BeforeSpeech
  ): void;
  /** Warns, once per `eventId`, that `error` keeps a payment from being stored. */
  announceFailure(eventId: string, error: unknown): void;
  announceTest(): void;
  waitUntilIdle(): Promise<void>;
}

export function createAnnouncer(
  { i18n, device }: AlertServices,
  channel: AlertChannel,
  voices: VoiceSelector
): Announcer {
  const pendingAlerts = new Set<Promise<void>>();

  function queueAlert(
    hash: string,
    formatText: (t: TFunction) => string,
    beforeSpeech?: BeforeSpeech
  ): void {
    const text = formatText(i18n.getFixedT(voices.getVoiceLanguage()));
    const pendingAlert = channel
      .announce(hash, text, beforeSpeech)
      .catch((error) => device.logError('announcer.announce', error))
      .finally(() => pendingAlerts.delete(pendingAlert));
    pendingAlerts.add(pendingAlert);
  }

  return {
    announcePayment({ id, rawHash, amountPaise, partyName }, beforeSpeech) {
      // Two payments in one minute can share a rawHash, so the id is part of the alert's hash.
      queueAlert(
        `${rawHash}:${id}`,
        (t) => formatPaymentSentence(t, amountPaise, partyName),
        beforeSpeech
      );
    },
    announceBacklog(payments, beforeSpeech) {
      const [first] = payments;
      if (first) {
        const totalPaise = payments.reduce(
          (sum, payment) => sum + payment.amountPaise,
          0
        );
        queueAlert(
          `backlog:${first.id}`,
          (t) => formatBacklogSentence(t, payments.length, totalPaise),
          beforeSpeech
        );
      }
    },
    // No amount is spoken: without the store, a repeat cannot be told from a new payment.
    announceFailure: (eventId, error) =>
      queueAlert(`failure:${eventId}`, (t) =>
        t(isDiskFullError(error) ? 'voice.diskFull' : 'voice.storeFailed')
      ),
    announceTest: () =>
      queueAlert(`test:${createId()}`, (t) => t('voice.test')),
    async waitUntilIdle() {
      while (pendingAlerts.size > 0) {
        await Promise.all(pendingAlerts);
      }
    },
  };
}
