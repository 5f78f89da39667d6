import Pencil from 'lucide-react-native/icons/pencil';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSettings } from '../../hooks/useSettings';
import { parseAmountInput } from '../../utils/money';
import { AmountField, Button, ContentHiddenContext, Screen } from '../ui';
import { ArrivedPayments } from './components/ArrivedPayments';
import { CollectSetup } from './components/CollectSetup';
import { ShopQrCard } from './components/ShopQrCard';
import { ShopUpiIdSheet } from './ShopUpiIdSheet';

export function CollectScreen() {
  const { t } = useTranslation();
  const { goBack } = useRootNavigation();
  const { shopUpiId } = useSettings();
  const [amountText, setAmountText] = useState('');
  const [isEditingUpiId, setIsEditingUpiId] = useState(false);
  const isLocked = useContext(ContentHiddenContext);
  useKeepAwake(shopUpiId !== '' && !isLocked);

  if (shopUpiId === '') {
    return <CollectSetup />;
  }
  const amount = parseAmountInput(amountText);
  const amountError =
    amount.isValid || amount.error === 'empty' ? null : amount.error;
  return (
    <Screen
      title={t('collect.title')}
      onBack={goBack}
      actions={
        <Button
          isCompact
          variant="link"
          icon={Pencil}
          label={t('shopUpiId.label')}
          onPress={() => setIsEditingUpiId(true)}
        />
      }
    >
      <AmountField
        label={t('collect.amountLabel')}
        value={amountText}
        onChangeText={setAmountText}
        amountError={amountError}
        selectTextOnFocus
      />
      <ShopQrCard
        amountPaise={amount.isValid ? amount.amountPaise : null}
        isAmountInvalid={amountError !== null}
      />
      <ArrivedPayments />
      {isEditingUpiId && (
        <ShopUpiIdSheet onClose={() => setIsEditingUpiId(false)} />
      )}
    </Screen>
  );
}
