import { useCallback } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useFormState } from '../../../hooks/useFormState';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useServices } from '../../../hooks/useServices';
import type { PartyFields } from '../../../services/ledger/partyActions';
import {
  createPartyForm,
  parsePartyForm,
  type PartyForm,
  type PartyFormErrors,
} from '../../../services/ledger/partyForm';
import { findNameConflict } from '../../../services/ledger/partyQueries';
import type { Party } from '../../../types/records';

export function usePartyForm(
  party: Partial<Party>,
  saveFields: (fields: PartyFields) => Promise<void>
) {
  const { store } = useServices();
  const form = useFormState<PartyForm, PartyFormErrors>(createPartyForm(party));
  const { name } = form.values;
  const { data: conflictingParty } = useLiveQuery(
    useCallback(
      () => findNameConflict(store, name, party.id),
      [store, name, party.id]
    )
  );
  const submission = useAction(async () => {
    const result = parsePartyForm(form.values);
    if (result.isValid) {
      await saveFields(result.fields);
    } else {
      form.setErrors(result.errors);
    }
  });
  return { ...form, conflictingParty, submission };
}
