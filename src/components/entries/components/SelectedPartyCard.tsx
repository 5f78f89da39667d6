import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useServices } from '../../../hooks/useServices';
import { getPartyBalance } from '../../../services/ledger/balances';
import { formatShortBalance } from '../../../services/ledger/balanceText';
import type { SelectedParty } from '../../../services/ledger/partyChoice';
import { colors, spacing } from '../../../theme';
import { Button, Card, ListRow } from '../../ui';

interface SelectedPartyCardProps {
  selected: SelectedParty;
  onClear(): void;
}

export function SelectedPartyCard({
  selected,
  onClear,
}: SelectedPartyCardProps) {
  const { t } = useTranslation();
  const { store } = useServices();
  const { data: description } = useLiveQuery(
    useCallback(
      async () =>
        selected.kind === 'new'
          ? t('partyField.newParty')
          : formatShortBalance(
              t,
              await getPartyBalance(store, selected.partyId)
            ),
      [t, store, selected]
    )
  );
  return (
    <Card style={styles.card}>
      <ListRow
        icon={selected.kind === 'new' ? UserPlus : UserCheck}
        title={selected.name}
        description={description}
        trailing={
          <Button
            isCompact
            variant="link"
            label={t('partyField.change')}
            onPress={onClear}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: spacing.tiny,
    paddingRight: 0,
    borderColor: colors.accent,
  },
});
