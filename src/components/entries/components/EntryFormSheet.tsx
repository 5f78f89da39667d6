import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DIRECTIONS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '../../../../protocol/records';
import type { EntryForm } from '../../../services/ledger/entryForm';
import type { Direction, TransactionRow } from '../../../types/records';
import {
  AmountField,
  Button,
  ErrorText,
  SegmentedControl,
  Sheet,
  TextField,
} from '../../ui';
import { useEntryForm } from '../hooks/useEntryForm';
import { DirectionButtons } from './DirectionButtons';
import { EntryDateChip } from './EntryDateChip';
import { PartyField } from './PartyField';

interface EntryFormSheetProps {
  title: string;
  initialForm: EntryForm;
  onClose(): void;
  /** The entry being corrected. */
  entry?: TransactionRow;
  fixedDirection?: Direction;
  /** True when `title` names the party. */
  isPartyHidden?: boolean;
}

export function EntryFormSheet({
  title,
  initialForm,
  onClose,
  entry,
  fixedDirection,
  isPartyHidden = false,
}: EntryFormSheetProps) {
  const { t } = useTranslation();
  const initialDirection = entry?.direction ?? fixedDirection;
  const [direction, setDirection] = useState(initialDirection);
  const { values, errors, isDirty, setField, submission } = useEntryForm({
    initialForm,
    entryId: entry?.id,
    onSaved: onClose,
  });

  // Without a direction, choosing one is also the save, which takes one tap off every entry.
  const saveControl = direction ? (
    <Button
      label={t('common.save')}
      variant={direction === 'given' ? 'moneyOut' : 'moneyIn'}
      onPress={() => submission.runAction(direction)}
      isBusy={submission.isRunning}
    />
  ) : (
    <DirectionButtons
      onPress={submission.runAction}
      isDisabled={submission.isRunning}
    />
  );

  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasUnsavedInput={isDirty || direction !== initialDirection}
      footer={
        <>
          <ErrorText message={submission.errorMessage} />
          {saveControl}
        </>
      }
    >
      {entry && direction && (
        <SegmentedControl<Direction>
          label={t('entry.direction')}
          options={DIRECTIONS.map((value) => ({
            value,
            label: t(`entry.directions.${value}`),
          }))}
          selected={direction}
          onSelect={setDirection}
        />
      )}
      <AmountField
        autoFocus={!entry}
        selectTextOnFocus
        value={values.amount}
        onChangeText={(text) => setField('amount', text)}
        amountError={errors.amount}
      />
      {!isPartyHidden && (
        <PartyField
          choice={values.party}
          onChange={(choice) => setField('party', choice)}
          error={
            errors.party &&
            t(`entry.errors.${errors.party}`, { limit: MAX_NAME_LENGTH })
          }
        />
      )}
      <TextField
        label={t('entry.note')}
        value={values.note}
        onChangeText={(text) => setField('note', text)}
        error={
          errors.note &&
          t(`entry.errors.${errors.note}`, { limit: MAX_NOTE_LENGTH })
        }
      />
      <EntryDateChip
        occurredAt={values.occurredAt}
        onChange={(time) => setField('occurredAt', time)}
      />
    </Sheet>
  );
}
