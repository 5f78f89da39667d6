import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../../../protocol/records';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { editRow } from '../../../services/books/rowActions';
import { createTextEdit } from '../../../services/books/rowDetail';
import type { TransactionRow } from '../../../types/records';
import { ActionButton, Sheet, TextField } from '../../ui';

interface RowTextSheetProps {
  row: TransactionRow;
  onClose(): void;
}

/** Edits a detected payment's name and note. */
export function RowTextSheet({ row, onClose }: RowTextSheetProps) {
  const { t } = useTranslation();
  const services = useServices();
  // An untouched field follows the row, which a late notification or a sync can change.
  const [name = row.partyName, setName] = useState<string>();
  const [note = row.note ?? '', setNote] = useState<string>();
  const hasChanges = name !== row.partyName || note !== (row.note ?? '');
  const saving = useAction(async () => {
    if (hasChanges) {
      await editRow(services, row.id, createTextEdit(name, note));
    }
    onClose();
  });

  return (
    <Sheet
      title={t('transactionDetail.editText')}
      onClose={onClose}
      hasUnsavedInput={hasChanges}
      footer={<ActionButton label={t('common.save')} action={saving} />}
    >
      <TextField
        label={t('transactionDetail.name')}
        value={name}
        onChangeText={setName}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        label={t('transactionDetail.note')}
        value={note}
        onChangeText={setNote}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </Sheet>
  );
}
