import CircleUser from 'lucide-react-native/icons/circle-user';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useObservable } from '../../hooks/useObservable';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';
import { AppText, Card, ConfirmDialog, ListRow, Section } from '../ui';
import { SyncControls } from './components/SyncControls';
import { formatContact } from './formatContact';

function AccountRows() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { accounts } = useServices();
  const account = useObservable(accounts);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const openSignIn = () => navigation.navigate('SignIn');

  async function signOut(): Promise<void> {
    await accounts.signOut();
    setIsConfirmingSignOut(false);
  }

  if (!account) {
    return (
      <ListRow
        icon={LogIn}
        title={t('account.signInRow')}
        description={t('account.signInRowHint')}
        onPress={openSignIn}
      />
    );
  }
  return (
    <>
      <ListRow
        icon={CircleUser}
        title={t('account.signedInAs')}
        description={formatContact(account.contact)}
      />
      {account.isSessionExpired ? (
        <ListRow
          icon={CloudOff}
          iconColor="danger"
          title={t('account.expiredRow')}
          description={t('account.expiredHint')}
          onPress={openSignIn}
        />
      ) : (
        <SyncControls />
      )}
      <ListRow
        icon={LogOut}
        title={t('account.signOut')}
        onPress={() => setIsConfirmingSignOut(true)}
      />
      {isConfirmingSignOut && (
        <ConfirmDialog
          title={t('account.signOutTitle')}
          message={t('account.signOutMessage')}
          confirmLabel={t('account.signOut')}
          onConfirm={signOut}
          onCancel={() => setIsConfirmingSignOut(false)}
        />
      )}
    </>
  );
}

export function AccountSection() {
  const { t } = useTranslation();
  const { serverUrl } = useServices().device;
  return (
    <Section title={t('account.title')}>
      <Card>
        {serverUrl === null ? (
          <AppText variant="small" color="muted">
            {t('account.unavailable')}
          </AppText>
        ) : (
          <AccountRows />
        )}
      </Card>
    </Section>
  );
}
