import { useTransition } from 'react';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/durations';
import type { SimulatedPhone } from '../standIns/simulatedPhone';
import { createSampleSms, pickSamplePayment } from './sampleMessages';

// More than two pages of an import, so that one can be interrupted.
const INBOX_SIZE = 2100;

interface ShopControlsProps {
  phone: SimulatedPhone;
  loadSampleShop(): Promise<void>;
}

export function ShopControls({ phone, loadSampleShop }: ShopControlsProps) {
  const [isLoading, startLoading] = useTransition();

  async function fillInbox(): Promise<void> {
    const { settings } = await phone.runtime.getServices();
    const now = phone.getTime();
    phone.addToInbox(
      Array.from({ length: INBOX_SIZE }, (_value, index) =>
        createSampleSms(pickSamplePayment(), now - (index + 1) * HOUR_MS)
      )
    );
    await settings.updateSettings({ smsImportedUntil: null });
  }

  async function showOnboarding(): Promise<void> {
    const { settings } = await phone.runtime.getServices();
    await settings.updateSettings({ isOnboarded: false });
    phone.updateState({
      hasNotificationAccess: false,
      smsPermission: 'denied',
    });
  }

  return (
    <section aria-label="Shop and time">
      <h2>Shop and time</h2>
      <div className="buttons">
        <button
          disabled={isLoading}
          onClick={() => startLoading(loadSampleShop)}
        >
          Load a sample shop
        </button>
        <button onClick={showOnboarding}>Show the first run</button>
        <button onClick={fillInbox}>Fill the SMS inbox</button>
        <button
          onClick={() => phone.updateState({ inboxPagesBeforeFailure: 1 })}
        >
          Interrupt the next import
        </button>
        <button onClick={() => phone.advanceTime(2 * MINUTE_MS)}>
          Advance 2 minutes
        </button>
        <button onClick={() => phone.advanceTime(DAY_MS)}>Advance a day</button>
        <button onClick={() => phone.updateState({ clockOffsetMs: 0 })}>
          Reset the clock
        </button>
      </div>
    </section>
  );
}
