import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import {
  formatImportResult,
  ImportStatus,
  useSmsImport,
} from '../../smsImport';
import {
  Button,
  ButtonRow,
  Card,
  ErrorText,
  ListRow,
  useShowToast,
} from '../../ui';
import { useOnboardingStep } from '../hooks/useOnboardingStep';
import { StepIntro } from './StepIntro';
import { StepScreen } from './StepScreen';

export function SmsStep() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { completeStep } = useOnboardingStep();
  const skip = useAction(completeStep);

  async function completeWithMessage(message: string): Promise<void> {
    await completeStep();
    showToast({ message });
  }

  const smsImport = useSmsImport({
    onPermissionDenied: () => completeWithMessage(t('onboarding.sms.denied')),
    onImportEnded: (progress) =>
      completeWithMessage(formatImportResult(t, progress)),
  });

  return (
    <StepScreen
      footer={
        <>
          {smsImport.isRunning && <ImportStatus />}
          <ErrorText message={smsImport.errorMessage ?? skip.errorMessage} />
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('onboarding.sms.skip')}
              onPress={skip.runAction}
            />
            <Button
              label={t('onboarding.sms.allow')}
              onPress={smsImport.runAction}
              isBusy={smsImport.isRunning}
            />
          </ButtonRow>
        </>
      }
    >
      <StepIntro
        icon={MessageSquareText}
        title={t('onboarding.sms.title')}
        message={t('onboarding.sms.message')}
      />
      <Card>
        <ListRow
          icon={CalendarClock}
          iconColor="moneyIn"
          title={t('onboarding.sms.history')}
        />
        <ListRow
          icon={IndianRupee}
          iconColor="moneyIn"
          title={t('onboarding.sms.backup')}
        />
        <ListRow
          icon={ShieldCheck}
          iconColor="moneyIn"
          title={t('onboarding.sms.privacy')}
        />
      </Card>
    </StepScreen>
  );
}
