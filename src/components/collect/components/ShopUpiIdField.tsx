import { useTranslation } from 'react-i18next';
import { TextField } from '../../ui';
import type { ShopUpiIdForm } from '../hooks/useShopUpiIdForm';

interface ShopUpiIdFieldProps {
  form: ShopUpiIdForm;
  autoFocus?: boolean;
}

export function ShopUpiIdField({ form, autoFocus }: ShopUpiIdFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('shopUpiId.label')}
      hint={t('shopUpiId.hint')}
      error={form.errorMessage}
      value={form.text}
      onChangeText={form.changeText}
      onSubmitEditing={() => form.saveUpiId()}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      autoFocus={autoFocus}
    />
  );
}
