import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../ui';
import { ShopUpiIdField } from './components/ShopUpiIdField';
import { useShopUpiIdForm } from './hooks/useShopUpiIdForm';

interface ShopUpiIdSheetProps {
  onClose(): void;
}

export function ShopUpiIdSheet({ onClose }: ShopUpiIdSheetProps) {
  const { t } = useTranslation();
  const form = useShopUpiIdForm(onClose);
  return (
    <Sheet
      title={t('shopUpiId.title')}
      onClose={onClose}
      hasUnsavedInput={form.hasUnsavedInput}
      footer={
        <Button
          label={t('common.save')}
          onPress={form.saveUpiId}
          isBusy={form.isSaving}
        />
      }
    >
      <ShopUpiIdField form={form} autoFocus />
    </Sheet>
  );
}
