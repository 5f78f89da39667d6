import UserPlus from 'lucide-react-native/icons/user-plus';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useServices } from '../../../hooks/useServices';
import { formatShortBalance } from '../../../services/ledger/balanceText';
import {
  selectParty,
  type SelectedParty,
} from '../../../services/ledger/partyChoice';
import {
  suggestParties,
  type PartySummary,
} from '../../../services/ledger/partyList';
import { findNameConflict } from '../../../services/ledger/partyQueries';
import { spacing } from '../../../theme';
import { createNameKey } from '../../../utils/names';
import { collapseWhitespace } from '../../../utils/text';
import { Chip, QueryStatus } from '../../ui';

const SUGGESTION_LIMIT = 6;

interface PartySuggestionsProps {
  search: string;
  payerName?: string;
  onSelect(selected: SelectedParty): void;
}

export function PartySuggestions({
  search,
  payerName = '',
  onSelect,
}: PartySuggestionsProps) {
  const { t } = useTranslation();
  const { store } = useServices();
  const name = collapseWhitespace(search) || payerName;
  const query = useLiveQuery(
    useCallback(
      async () => ({
        parties: await suggestParties(store, {
          search,
          payerName,
          limit: SUGGESTION_LIMIT,
        }),
        isNameTaken: (await findNameConflict(store, name)) !== null,
      }),
      [store, search, payerName, name]
    )
  );
  if (!query.data) {
    return query.hasFailed ? <QueryStatus query={query} /> : null;
  }
  const { parties, isNameTaken } = query.data;
  const canAddParty = !isNameTaken && createNameKey(name) !== '';
  if (parties.length === 0 && !canAddParty) {
    return null;
  }

  /** Adds the phone or balance where the name alone is ambiguous. */
  function formatLabel(party: PartySummary): string {
    const isAmbiguous = parties.some(
      (other) =>
        other !== party &&
        createNameKey(other.name) === createNameKey(party.name)
    );
    return isAmbiguous
      ? `${party.name} · ${party.phone ?? formatShortBalance(t, party.balancePaise)}`
      : party.name;
  }

  return (
    <View style={styles.chips}>
      {parties.map((party) => (
        <Chip
          key={party.id}
          label={formatLabel(party)}
          onPress={() => onSelect(selectParty(party))}
        />
      ))}
      {canAddParty && (
        <Chip
          icon={UserPlus}
          label={t('partyField.addNew', { name })}
          onPress={() => onSelect({ kind: 'new', name })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
