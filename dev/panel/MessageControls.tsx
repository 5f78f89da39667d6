import { useState } from 'react';
import type { NotificationEvent } from '../../src/types/detection';
import type { SimulatedPhone } from '../standIns/simulatedPhone';
import {
  createSampleSms,
  NOTIFICATION_SAMPLES,
  pickSamplePayment,
  type SamplePayment,
} from './sampleMessages';
import { TextForm } from './TextForm';

interface MessageControlsProps {
  phone: SimulatedPhone;
}

export function MessageControls({ phone }: MessageControlsProps) {
  const [lastPayment, setLastPayment] = useState<SamplePayment | null>(null);
  const [lastNotification, setLastNotification] =
    useState<NotificationEvent | null>(null);

  function takeNextPayment(): SamplePayment {
    const payment = lastPayment
      ? pickSamplePayment()
      : { ...pickSamplePayment(), amount: '250', payer: 'Ravi K' };
    setLastPayment(payment);
    return payment;
  }

  function postNotification(
    fields: Pick<NotificationEvent, 'packageName' | 'title' | 'text'>
  ): void {
    const postedAt = phone.getTime();
    const notification = {
      ...fields,
      postedAt,
      when: postedAt,
      key: `0|${fields.packageName}|${postedAt}`,
    };
    setLastNotification(notification);
    void phone.postNotification(notification);
  }

  const receiveSms = (payment: SamplePayment) =>
    phone.receiveSms(createSampleSms(payment, phone.getTime()));

  return (
    <section aria-label="Messages">
      <h2>Messages</h2>
      <div className="buttons">
        {Object.entries(NOTIFICATION_SAMPLES).map(([label, createWording]) => (
          <button
            key={label}
            onClick={() => postNotification(createWording(takeNextPayment()))}
          >
            {label}
          </button>
        ))}
        <button onClick={() => receiveSms(takeNextPayment())}>Bank SMS</button>
        {lastPayment && (
          <button onClick={() => receiveSms(lastPayment)}>
            SMS for the last payment
          </button>
        )}
        {lastNotification && (
          <button
            onClick={() =>
              phone.postNotification({
                ...lastNotification,
                postedAt: phone.getTime(),
              })
            }
          >
            Repeat the last notification
          </button>
        )}
      </div>
      <TextForm
        title="Type a notification"
        submitLabel="Post notification"
        initialValues={{
          packageName: 'com.phonepe.app',
          title: 'Payment received',
          text: '',
        }}
        onSubmit={postNotification}
      />
      <TextForm
        title="Type an SMS"
        submitLabel="Receive SMS"
        initialValues={{ sender: 'VM-IDFCFB-S', body: '' }}
        onSubmit={(fields) =>
          phone.receiveSms({ ...fields, receivedAt: phone.getTime() })
        }
      />
    </section>
  );
}
