import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useObservable } from '../../../hooks/useObservable';
import { useServices } from '../../../hooks/useServices';
import { deleteAllData } from '../../../services/account/deleteAllData';
import { ConfirmDialog, ErrorText, SwitchRow, useShowToast } from '../../ui';

interface DeleteDataDialogProps {
  onClose(): void;
}

export function DeleteDataDialog({ onClose }: DeleteDataDialogProps) {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const account = useObservable(services.accounts);
  const [includesCloudCopy, setIncludesCloudCopy] = useState(false);
  const [hasWipeFailed, setHasWipeFailed] = useState(false);

  async function deleteData(): Promise<void> {
    setHasWipeFailed(false);
    if (account && includesCloudCopy) {
      try {
        await services.accounts.wipeCloudCopy();
      } catch (error) {
        // Going on would sign out, which takes away the means to try again.
        services.device.logError('account.wipeCloudCopy', error);
        setHasWipeFailed(true);
        return;
      }
    }
    await deleteAllData(services);
    showToast({ message: t('deleteData.done') });
    onClose();
  }

  return (
    <ConfirmDialog
      title={t('deleteData.title')}
      message={t('deleteData.message')}
      confirmLabel={t('deleteData.confirm')}
      onConfirm={deleteData}
      onCancel={onClose}
    >
      {account && (
        <SwitchRow
          title={t('deleteData.cloud')}
          description={t('deleteData.cloudHint')}
          isOn={includesCloudCopy}
          onChange={setIncludesCloudCopy}
        />
      )}
      {hasWipeFailed && <ErrorText message={t('deleteData.cloudFailed')} />}
    </ConfirmDialog>
  );
}
