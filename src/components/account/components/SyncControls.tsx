import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useObservable } from '../../../hooks/useObservable';
import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useSettings';
import { countUnsyncedRecords } from '../../../services/sync/syncStates';
import { formatDateAndTime } from '../../../utils/dateFormat';
import { Button, ErrorText, ListRow, SwitchRow } from '../../ui';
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
      <ListRow
        icon={waitingCount ? CloudUpload : CloudCheck}
        iconColor={waitingCount ? 'moneyOut' : 'moneyIn'}
        title={
          lastSyncAt === null
            ? t('account.neverSynced')
            : t('account.lastSynced', {
                time: formatDateAndTime(t, lastSyncAt),
              })
        }
        description={waitingCount === undefined ? undefined : queueText}
      />
      <SyncNotices />
      {hasFailed && (
        <ErrorText
          message={t(isOffline ? 'account.offline' : 'account.syncFailed')}
        />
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
