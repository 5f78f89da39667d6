import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useObservable } from '../../../hooks/useObservable';
import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useSettings';
import { countUnsyncedRecords } from '../../../services/sync/syncStates';
import { formatDateAndTime } from '../../../utils/dateFormat';
import { Button, ErrorText, IconText, ListRow, SwitchRow } from '../../ui';
import { SyncNotices } from './SyncNotices';

export function SyncControls() {
  const { t } = useTranslation();
  const { sync, settings, store, device } = useServices();
  const { syncOn, lastSyncAt } = useSettings();
  const { isSyncing, hasFailed } = useObservable(sync.status);
  const isOffline = useObservable(device.network) === 'offline';
  const { data: waitingCount } = useLiveQuery(
    useCallback(() => countUnsyncedRecords(store), [store])
  );
  const toggle = useAction(async (isOn: boolean) => {
    await settings.updateSettings({ syncOn: isOn });
    void sync.syncNow();
  });
  const queueText = waitingCount
    ? t('account.waiting', { count: waitingCount })
    : t('account.upToDate');
  const lastSyncText =
    lastSyncAt === null
      ? t('account.neverSynced')
      : t('account.lastSynced', { time: formatDateAndTime(t, lastSyncAt) });

  return (
    <>
      <SwitchRow
        icon={RefreshCw}
        title={t('account.sync')}
        description={t(syncOn ? 'account.syncOnHint' : 'account.syncOffHint')}
        isOn={syncOn}
        onChange={toggle.runAction}
      />
      <ErrorText message={toggle.errorMessage} />
      {waitingCount !== undefined && (
        <ListRow
          icon={waitingCount ? CloudUpload : CloudCheck}
          iconColor={waitingCount ? 'moneyOut' : 'moneyIn'}
          title={queueText}
          description={lastSyncText}
        />
      )}
      <SyncNotices />
      {syncOn && isOffline && (
        <IconText
          icon={WifiOff}
          iconColor="moneyOut"
          message={t('account.offline')}
        />
      )}
      {hasFailed && !isOffline && (
        <ErrorText message={t('account.syncFailed')} />
      )}
      {syncOn && (
        <Button
          isCompact
          icon={CloudUpload}
          label={t('account.backUpNow')}
          onPress={sync.syncNow}
          isBusy={isSyncing}
        />
      )}
    </>
  );
}
