import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useSettings';
import {
  parseUpiIdInput,
  type UpiIdError,
} from '../../../services/upi/upiIdInput';

export interface ShopUpiIdForm {
  text: string;
  errorMessage: string | null;
  hasUnsavedInput: boolean;
  isSaving: boolean;
  changeText(text: string): void;
  saveUpiId(): Promise<void>;
}

/** Saving an empty field removes a saved UPI ID, and is an error when none is saved. */
export function useShopUpiIdForm(onSaved?: () => void): ShopUpiIdForm {
  const { t } = useTranslation();
  const { settings } = useServices();
  const { shopUpiId } = useSettings();
  const [text, setText] = useState(shopUpiId);
  const [inputError, setInputError] = useState<UpiIdError | null>(null);

  const saving = useAction(async () => {
    const result = parseUpiIdInput(text);
    if (result.isValid) {
      await settings.updateSettings({ shopUpiId: result.upiId });
    } else if (result.error === 'empty' && shopUpiId !== '') {
      await settings.updateSettings({ shopUpiId: '' });
    } else {
      setInputError(result.error);
      return;
    }
    onSaved?.();
  });

  return {
    text,
    errorMessage: inputError
      ? t(`shopUpiId.errors.${inputError}`)
      : saving.errorMessage,
    hasUnsavedInput: text.trim() !== shopUpiId,
    isSaving: saving.isRunning,
    changeText(newText) {
      setText(newText);
      setInputError(null);
    },
    saveUpiId: saving.runAction,
  };
}
