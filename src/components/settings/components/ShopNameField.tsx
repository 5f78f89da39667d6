import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '../../../../protocol/records';
import { parseShopName } from '../../../utils/shopName';
import { TextField } from '../../ui';

interface ShopNameFieldProps {
  input: string;
  onChange(input: string): void;
  onSubmit(): void;
}

export function ShopNameField({
  input,
  onChange,
  onSubmit,
}: ShopNameFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('settings.shopName')}
      hint={t('settings.shopNameHint')}
      error={
        parseShopName(input) === null
          ? t('settings.shopNameTooLong', { limit: MAX_NAME_LENGTH })
          : null
      }
      value={input}
      onChangeText={onChange}
      onSubmitEditing={() => onSubmit()}
      autoFocus
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
