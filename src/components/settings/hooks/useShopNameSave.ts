import { Keyboard } from 'react-native';
import { useAction, type Action } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { parseShopName } from '../../../utils/shopName';

/** Does nothing for an invalid `input`, whose error `ShopNameField` shows. */
export function useShopNameSave(
  input: string,
  onSaved: () => Promise<void> | void
): Action<[]> {
  const { settings } = useServices();
  return useAction(async () => {
    const shopName = parseShopName(input);
    if (shopName !== null) {
      await settings.updateSettings({ shopName });
      Keyboard.dismiss();
      await onSaved();
    }
  });
}
