import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { Button, DiscardDialog, EmptyState, Screen } from '../../ui';
import { useShopUpiIdForm } from '../hooks/useShopUpiIdForm';
import { ShopUpiIdField } from './ShopUpiIdField';

export function CollectSetup() {
  const { t } = useTranslation();
  const form = useShopUpiIdForm();
  const navigation = useRootNavigation();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  usePreventRemove(form.hasUnsavedInput, ({ data }) =>
    setExitAction(data.action)
  );

  return (
    <Screen
      title={t('collect.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          icon={QrCode}
          label={t('collect.showQrCode')}
          onPress={form.saveUpiId}
          isBusy={form.isSaving}
        />
      }
    >
      <EmptyState
        icon={QrCode}
        title={t('collect.setupTitle')}
        hint={t('collect.setupHint')}
      />
      <ShopUpiIdField form={form} />
      {exitAction && (
        <DiscardDialog
          onDiscard={() => navigation.dispatch(exitAction)}
          onCancel={() => setExitAction(null)}
        />
      )}
    </Screen>
  );
}
