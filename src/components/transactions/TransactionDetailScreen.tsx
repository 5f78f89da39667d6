import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsDrawn } from '../../hooks/useIsDrawn';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePrefetchCache } from '../../hooks/usePrefetch';
import { useServices } from '../../hooks/useServices';
import { getRowDetail } from '../../services/books/rowDetail';
import { getRowName } from '../../services/books/rowName';
import type { RootScreenProps } from '../../types/navigation';
import { EntrySheet } from '../entries';
import {
  AppText,
  Button,
  Card,
  HeroCard,
  QueryStatus,
  Screen,
  Section,
} from '../ui';
import { DeletedRowState } from './components/DeletedRowState';
import { PartyLinkCard } from './components/PartyLinkCard';
import { PossibleRepeatCard } from './components/PossibleRepeatCard';
import { RowFacts } from './components/RowFacts';
import { RowTextSheet } from './components/RowTextSheet';
import { SightingCard } from './components/SightingCard';
import { useDeleteRow } from './hooks/useDeleteRow';

export function TransactionDetailScreen({
  navigation,
  route,
}: RootScreenProps<'TransactionDetail'>) {
  const { t } = useTranslation();
  const { store } = useServices();
  const { rowId } = route.params;
  const query = useLiveQuery(
    useCallback(() => getRowDetail(store, rowId), [store, rowId]),
    usePrefetchCache().getResult(getRowDetail, [store, rowId])
  );
  const deleteRow = useDeleteRow(navigation.goBack);
  const isDrawn = useIsDrawn();
  const [isEditing, setIsEditing] = useState(false);
  const closeEditor = () => setIsEditing(false);

  if (!query.data?.row) {
    return (
      <Screen title={t('transactionDetail.title')} onBack={navigation.goBack}>
        {query.data ? (
          <DeletedRowState
            rowId={rowId}
            canRestore={query.data.sightings.length > 0}
          />
        ) : (
          <QueryStatus query={query} />
        )}
      </Screen>
    );
  }

  const { row, sightings, possibleOriginal } = query.data;
  const isReceived = row.direction === 'received';
  const isManual = row.source === 'manual';
  return (
    <Screen title={t('transactionDetail.title')} onBack={navigation.goBack}>
      <HeroCard
        label={t(isReceived ? 'common.received' : 'common.creditGiven')}
        amountPaise={row.amountPaise}
        color={isReceived ? 'moneyIn' : 'moneyOut'}
      >
        <AppText variant="heading" isCentered style={styles.name}>
          {getRowName(t, row)}
        </AppText>
      </HeroCard>
      {possibleOriginal && (
        <PossibleRepeatCard rowId={row.id} original={possibleOriginal} />
      )}
      <Card>
        <RowFacts row={row} />
        <Button
          isCompact
          variant="secondary"
          icon={Pencil}
          label={t(
            isManual
              ? 'transactionDetail.correctEntry'
              : 'transactionDetail.editText'
          )}
          onPress={() => setIsEditing(true)}
        />
      </Card>
      <PartyLinkCard row={row} />
      {/* The cards above fill the first screen. */}
      {isDrawn && !isManual && (
        <Section title={t('transactionDetail.sightingsTitle')}>
          {row.pairing === 'probable' && (
            <AppText variant="small" color="secondary">
              {t('transactionDetail.probable')}
            </AppText>
          )}
          {sightings.map((sighting) => (
            <SightingCard
              key={sighting.id}
              rowId={row.id}
              sighting={sighting}
            />
          ))}
        </Section>
      )}
      {isDrawn && (
        <Button
          isCompact
          variant="dangerLink"
          icon={Trash}
          label={t('common.delete')}
          onPress={() => deleteRow(row)}
        />
      )}
      {isEditing &&
        (isManual ? (
          <EntrySheet entry={row} onClose={closeEditor} />
        ) : (
          <RowTextSheet row={row} onClose={closeEditor} />
        ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: { alignSelf: 'stretch' },
});
