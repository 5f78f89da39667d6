import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useObservable } from '../../hooks/useObservable';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';
import { ConfirmDialog, ErrorText } from '../ui';
import { formatContact } from './formatContact';

/** Returns the owner to sign-in after a 401, and asks before an upload that needs consent. */
export function AccountPrompts() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { accounts, sync, settings } = useServices();
  const account = useObservable(accounts);
  const { question } = useObservable(sync.status);
  const decline = useAction(() => settings.updateSettings({ syncOn: false }));
  const isSessionExpired = account?.isSessionExpired;

  useEffect(() => {
    if (isSessionExpired) {
      navigation.navigate('SignIn');
    }
  }, [isSessionExpired, navigation]);

  if (!account || !question) {
    return null;
  }
  return (
    <ConfirmDialog
      title={t(`account.${question}.title`)}
      message={t(`account.${question}.message`, {
        contact: formatContact(account.contact),
      })}
      confirmLabel={t(`account.${question}.confirm`)}
      confirmVariant="primary"
      cancelLabel={t(`account.${question}.decline`)}
      onConfirm={sync.approveUpload}
      onCancel={decline.runAction}
    >
      <ErrorText message={decline.errorMessage} />
    </ConfirmDialog>
  );
}
