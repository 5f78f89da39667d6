import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../types/navigation';
import type { Direction } from '../../types/records';
import { DirectionButtons, EntrySheet } from '../entries';
import { EmptyState, IconButton, QueryStatus, Screen } from '../ui';
import { DeletePartyDialog } from './components/DeletePartyDialog';
import { PartyEntryList } from './components/PartyEntryList';
import { PartySheet } from './components/PartySheet';
import { usePartyLedger } from './hooks/usePartyLedger';

type Overlay = Direction | 'edit' | 'delete';

export function PartyDetailScreen({
  route,
  navigation,
}: RootScreenProps<'PartyDetail'>) {
  const { t } = useTranslation();
  const {
    content: ledger,
    query,
    loadMore,
    loadPrevious,
  } = usePartyLedger(route.params.partyId);
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = () => setOverlay(null);

  if (!ledger) {
    return (
      <Screen
        title={t('party.title')}
        onBack={navigation.goBack}
        isScrollable={!query.isPending}
      >
        {ledger === null ? (
          <EmptyState
            title={t('party.missingTitle')}
            hint={t('party.missingHint')}
          />
        ) : (
          <QueryStatus query={query} />
        )}
      </Screen>
    );
  }

  const { party, balancePaise } = ledger;
  return (
    <Screen
      title={party.name}
      onBack={navigation.goBack}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label={t('party.editTitle')}
            onPress={() => setOverlay('edit')}
          />
          <IconButton
            icon={Trash}
            label={t('party.delete')}
            onPress={() => setOverlay('delete')}
          />
        </>
      }
      footer={<DirectionButtons onPress={setOverlay} />}
    >
      <PartyEntryList
        ledger={ledger}
        onEndReached={loadMore}
        onStartReached={loadPrevious}
      />
      {(overlay === 'received' || overlay === 'given') && (
        <EntrySheet party={party} direction={overlay} onClose={closeOverlay} />
      )}
      {overlay === 'edit' && (
        <PartySheet party={party} onClose={closeOverlay} />
      )}
      {overlay === 'delete' && (
        <DeletePartyDialog
          party={party}
          balancePaise={balancePaise}
          onDeleted={navigation.goBack}
          onCancel={closeOverlay}
        />
      )}
    </Screen>
  );
}
