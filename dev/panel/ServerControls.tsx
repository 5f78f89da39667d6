import axios from 'axios';
import { useEffect, useState } from 'react';
import {
  FAILURE_MODES,
  type Faults,
  type SentCode,
} from '../server/devMessages';
import { SelectField } from './SelectField';

const POLL_INTERVAL_MS = 1000;
const devApi = axios.create({ baseURL: '/api/dev' });

export function ServerControls() {
  const [codes, setCodes] = useState<SentCode[]>([]);
  const [faults, setFaults] = useState<Faults | null>(null);

  useEffect(() => {
    async function refreshState(): Promise<void> {
      setCodes((await devApi.get<SentCode[]>('/codes')).data);
      setFaults((await devApi.get<Faults>('/faults')).data);
    }
    void refreshState();
    const timer = setInterval(refreshState, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  async function saveFaults(nextFaults: Faults): Promise<void> {
    await devApi.put('/faults', nextFaults);
    setFaults(nextFaults);
  }

  return (
    <section aria-label="Server">
      <h2>Server</h2>
      {faults && (
        <>
          <SelectField
            label="Delay in ms"
            value={faults.delayMs}
            options={[0, 3000, 20_000]}
            onChange={(delayMs) => saveFaults({ ...faults, delayMs })}
          />
          <SelectField
            label="Failure"
            value={faults.failure}
            options={FAILURE_MODES}
            onChange={(failure) => saveFaults({ ...faults, failure })}
          />
        </>
      )}
      <p>Sign in with any number or address. Its code appears here.</p>
      <ol>
        {codes.map(({ contact, code }) => (
          <li key={contact + code}>
            {contact}: <strong>{code}</strong>
          </li>
        ))}
      </ol>
    </section>
  );
}
