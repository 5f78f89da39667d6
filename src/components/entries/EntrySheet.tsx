import { useTranslation } from 'react-i18next';
import { createEntryForm } from '../../services/ledger/entryForm';
import { selectParty } from '../../services/ledger/partyChoice';
import type { Direction, Party, TransactionRow } from '../../types/records';
import { CorrectionSheet } from './components/CorrectionSheet';
import { EntryFormSheet } from './components/EntryFormSheet';

interface EntrySheetProps {
  onClose(): void;
  /** The new entry's party. */
  party?: Pick<Party, 'id' | 'name'>;
  /** Fixes the new entry's direction. */
  direction?: Direction;
  /** The manual entry to correct. */
  entry?: TransactionRow;
}

export function EntrySheet({
  onClose,
  party,
  direction,
  entry,
}: EntrySheetProps) {
  const { t } = useTranslation();
  if (entry) {
    return <CorrectionSheet entry={entry} onClose={onClose} />;
  }
  return (
    <EntryFormSheet
      title={
        party && direction
          ? t(`entry.titleWithParty.${direction}`, { name: party.name })
          : t('entry.addTitle')
      }
      initialForm={createEntryForm(party && selectParty(party))}
      fixedDirection={direction}
      isPartyHidden={Boolean(party && direction)}
      onClose={onClose}
    />
  );
}
