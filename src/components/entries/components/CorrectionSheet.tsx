import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useServices } from '../../../hooks/useServices';
import { loadCorrectionForm } from '../../../services/ledger/entryForm';
import type { TransactionRow } from '../../../types/records';
import { QueryStatus, Sheet } from '../../ui';
import { EntryFormSheet } from './EntryFormSheet';

interface CorrectionSheetProps {
  entry: TransactionRow;
  onClose(): void;
}

export function CorrectionSheet({ entry, onClose }: CorrectionSheetProps) {
  const { t } = useTranslation();
  const { store } = useServices();
  const query = useLiveQuery(
    useCallback(() => loadCorrectionForm(store, entry), [store, entry])
  );
  const title = t('entry.correctTitle');
  if (query.data) {
    return (
      <EntryFormSheet
        title={title}
        initialForm={query.data}
        entry={entry}
        onClose={onClose}
      />
    );
  }
  // No sheet shows during the one-row read: it would slide up twice.
  return query.hasFailed ? (
    <Sheet title={title} onClose={onClose}>
      <QueryStatus query={query} />
    </Sheet>
  ) : null;
}
