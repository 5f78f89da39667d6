import type { TFunction } from 'i18next';
import type { AlertChannel } from '../../types/alerts';
import type { Transaction } from '../../types/records';
import { createId } from '../../utils/ids';
import type { CoreServices } from '../coreServices';
import { formatBacklogSentence, formatPaymentSentence } from './spokenText';
import type { VoiceSelector } from './voiceSelector';

/** Composes alerts in the voice language and queues them on the channel without waiting. */
export interface Announcer {
  announcePayment(payment: Transaction): void;
  /** Announces one summary; does nothing for no payments. */
  announceBacklog(payments: readonly Transaction[]): void;
  announceTest(): void;
  waitUntilIdle(): Promise<void>;
}

export function createAnnouncer(
  { i18n, device }: CoreServices,
  channel: AlertChannel,
  voices: VoiceSelector
): Announcer {
  const pendingAlerts = new Set<Promise<void>>();

  function queueAlert(
    hash: string,
    formatText: (t: TFunction) => string
  ): void {
    const pendingAlert = channel
      .announce(hash, formatText(i18n.getFixedT(voices.getVoiceLanguage())))
      .catch((error) => device.logError('announcer.announce', error))
      .finally(() => pendingAlerts.delete(pendingAlert));
    pendingAlerts.add(pendingAlert);
  }

  return {
    announcePayment({ id, rawHash, amountPaise, partyName }) {
      // Two payments in one minute can share a rawHash, so the id is part of the alert's hash.
      queueAlert(`${rawHash}:${id}`, (t) =>
        formatPaymentSentence(t, amountPaise, partyName)
      );
    },
    announceBacklog(payments) {
      const [first] = payments;
      if (first) {
        const totalPaise = payments.reduce(
          (sum, payment) => sum + payment.amountPaise,
          0
        );
        queueAlert(`backlog:${first.id}`, (t) =>
          formatBacklogSentence(t, payments.length, totalPaise)
        );
      }
    },
    announceTest: () =>
      queueAlert(`test:${createId()}`, (t) => t('voice.test')),
    async waitUntilIdle() {
      while (pendingAlerts.size > 0) {
        await Promise.all(pendingAlerts);
      }
    },
  };
}
