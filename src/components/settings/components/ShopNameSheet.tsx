import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../../hooks/useSettings';
import { ActionButton, Sheet } from '../../ui';
import { useShopNameSave } from '../hooks/useShopNameSave';
import { ShopNameField } from './ShopNameField';

interface ShopNameSheetProps {
  onClose(): void;
}

export function ShopNameSheet({ onClose }: ShopNameSheetProps) {
  const { t } = useTranslation();
  const { shopName } = useSettings();
  const [input, setInput] = useState(shopName);
  const save = useShopNameSave(input, onClose);
  return (
    <Sheet
      title={t('settings.shopSection')}
      onClose={onClose}
      hasUnsavedInput={input !== shopName}
      footer={<ActionButton label={t('common.save')} action={save} />}
    >
      <ShopNameField
        input={input}
        onChange={setInput}
        onSubmit={save.runAction}
      />
    </Sheet>
  );
}
