import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHealth } from '../../hooks/useHealth';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { formatDateAndTime } from '../../utils/dateFormat';
import { RestrictedSettingsHelp, SystemSettingsButton } from '../health';
import { Button, Card, ErrorText, ListRow } from '../ui';
import { ImportStatus } from './components/ImportStatus';
import { useSmsImport } from './hooks/useSmsImport';

/** Renders nothing in a build without SMS permissions. */
export function SmsImportCard() {
  const { t } = useTranslation();
  const { smsImportedUntil } = useSettings();
  const { status } = useObservable(useServices().smsImporter.progress);
  const permission = useHealth().health?.smsPermission;
  const [wasDenied, setWasDenied] = useState(false);
  const smsImport = useSmsImport({
    onPermissionDenied: () => setWasDenied(true),
  });
  if (permission === 'unavailable') {
    return null;
  }
  const isGranted = permission === 'granted';
  const isInterrupted = status === 'interrupted';
  return (
    <Card>
      <ListRow
        icon={MessageSquareText}
        title={t('smsImport.title')}
        description={
          isGranted && smsImportedUntil !== null
            ? t('smsImport.importedUntil', {
                time: formatDateAndTime(t, smsImportedUntil),
              })
            : t('smsImport.description')
        }
      />
      {isGranted && <ImportStatus />}
      {wasDenied && !isGranted ? (
        <>
          <ErrorText message={t('smsImport.denied')} />
          <SystemSettingsButton
            page="appDetails"
            label={t('common.openSettings')}
          />
          <RestrictedSettingsHelp />
        </>
      ) : (
        <Button
          isCompact
          variant={isInterrupted ? 'primary' : 'secondary'}
          label={t(isInterrupted ? 'smsImport.resume' : 'smsImport.runNow')}
          onPress={smsImport.runAction}
          isBusy={smsImport.isRunning || status === 'running'}
        />
      )}
      <ErrorText message={smsImport.errorMessage} />
    </Card>
  );
}
