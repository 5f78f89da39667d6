import BellOff from 'lucide-react-native/icons/bell-off';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { ContentHiddenContext, Screen } from '../ui';
import { AccessActions } from './components/AccessActions';
import { AccessExplanation } from './components/AccessExplanation';
import { StepIntro } from './components/StepIntro';

interface AccessRevokedModalProps {
  onSkip(): void;
}

/** A modal, so that the screens beneath keep their state and any typed text. */
export function AccessRevokedModal({ onSkip }: AccessRevokedModalProps) {
  const { t } = useTranslation();
  const isHidden = useContext(ContentHiddenContext);
  if (isHidden) {
    return null;
  }
  return (
    <Modal
      aria-label={t('health.problems.accessOff.title')}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onSkip}
    >
      <Screen
        title={t('common.appName')}
        footer={
          <AccessActions
            skipLabel={t('onboarding.access.seeRecords')}
            onSkip={onSkip}
          />
        }
      >
        <StepIntro
          icon={BellOff}
          iconColor="danger"
          title={t('health.problems.accessOff.title')}
          message={t('onboarding.access.instruction')}
        />
        <AccessExplanation />
      </Screen>
    </Modal>
  );
}
