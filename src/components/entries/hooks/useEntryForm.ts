import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useFormState } from '../../../hooks/useFormState';
import { useServices } from '../../../hooks/useServices';
import { getPartyBalance } from '../../../services/ledger/balances';
import { formatBalanceSentence } from '../../../services/ledger/balanceText';
import { saveEntry } from '../../../services/ledger/entryActions';
import {
  parseEntryForm,
  type EntryForm,
  type EntryFormErrors,
} from '../../../services/ledger/entryForm';
import type { Direction, Transaction } from '../../../types/records';
import { createId } from '../../../utils/ids';
import { formatAmount } from '../../../utils/money';
import { useShowToast } from '../../ui';

const DOUBLE_TAP_TIMEOUT_MS = 300;

interface EntryFormOptions {
  initialForm: EntryForm;
  /** The entry to correct. */
  entryId?: string;
  onSaved(): void;
}

export function useEntryForm({
  initialForm,
  entryId,
  onSaved,
}: EntryFormOptions) {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const [newEntryId] = useState(createId);
  const form = useFormState<EntryForm, EntryFormErrors>(initialForm);

  async function describeSavedEntry({
    partyId,
    partyName,
    amountPaise,
  }: Transaction): Promise<string> {
    if (partyId === null) {
      return t('entry.savedCash', { amount: formatAmount(amountPaise) });
    }
    const balancePaise = await getPartyBalance(services.store, partyId);
    return t('entry.saved', {
      balance: formatBalanceSentence(t, partyName, balancePaise),
    });
  }

  const submission = useAction(async (direction: Direction) => {
    // The sheet absorbs the second tap of a double tap, which would otherwise
    // reach the button beneath it and open an empty form.
    const doubleTapTimeout = new Promise<void>((resolve) =>
      setTimeout(resolve, DOUBLE_TAP_TIMEOUT_MS)
    );
    const result = await parseEntryForm(services.store, form.values, direction);
    if (!result.isValid) {
      form.setErrors(result.errors);
      return;
    }
    const entry = await saveEntry(
      services,
      entryId ?? newEntryId,
      result.fields
    );
    await doubleTapTimeout;
    showToast({ message: await describeSavedEntry(entry) });
    onSaved();
  });

  return { ...form, submission };
}
