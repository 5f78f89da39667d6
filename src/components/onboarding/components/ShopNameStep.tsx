import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { ShopNameField, useShopNameSave } from '../../settings';
import { ActionButton } from '../../ui';
import { useOnboardingStep } from '../hooks/useOnboardingStep';
import { StepIntro } from './StepIntro';
import { StepScreen } from './StepScreen';

interface ShopNameStepProps {
  input: string;
  onChange(input: string): void;
}

export function ShopNameStep({ input, onChange }: ShopNameStepProps) {
  const { t } = useTranslation();
  const { completeStep } = useOnboardingStep();
  const save = useShopNameSave(input, completeStep);
  return (
    <StepScreen
      footer={<ActionButton label={t('common.continue')} action={save} />}
    >
      <StepIntro icon={Store} title={t('onboarding.shopNameTitle')} />
      <ShopNameField
        input={input}
        onChange={onChange}
        onSubmit={save.runAction}
      />
    </StepScreen>
  );
}
