import { startNodePhone, type NodePhone } from '../../dev/node/nodePhone';
import { createTransaction } from '../../src/services/store/recordChanges';
import { saveTransactions } from '../../src/services/store/saveTransactions';
import type { Transaction } from '../../src/types/records';

/** Parses `YYYY-MM-DDTHH:mm` in the local time zone. */
export function parseLocalTime(text: string): number {
  return new Date(text).getTime();
}

/** A Friday. */
export const CURRENT_TIME = parseLocalTime('2027-01-08T15:05');

/** Stores one row per item of `rows`, by default ₹100 in cash from Asha at `CURRENT_TIME`. */
export function saveRows(
  { services }: NodePhone,
  rows: readonly Partial<Transaction>[]
) {
  const transactions = rows.map((fields) =>
    createTransaction(
      {
        amountPaise: 10_000,
        direction: 'received',
        partyName: 'Asha',
        upiApp: 'none',
        occurredAt: CURRENT_TIME,
        source: 'manual',
        deviceId: services.deviceId,
        ...fields,
      },
      CURRENT_TIME
    )
  );
  return services.store.write((database) =>
    saveTransactions(database, transactions)
  );
}

/** Starts Tulsi Kirana's phone at `CURRENT_TIME`, with `rows` stored. */
export async function startReportPhone(
  rows: readonly Partial<Transaction>[] = []
): Promise<NodePhone> {
  const phone = await startNodePhone({ state: { fixedTime: CURRENT_TIME } });
  await phone.services.settings.updateSettings({ shopName: 'Tulsi Kirana' });
  await saveRows(phone, rows);
  return phone;
}

export async function readExportedFile(
  phone: NodePhone,
  path: string
): Promise<Buffer> {
  return Buffer.from(await phone.fileSystem.readFile(path).arrayBuffer());
}
