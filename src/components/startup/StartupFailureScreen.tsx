import { useTranslation } from 'react-i18next';
import {
  isDiskFullError,
  StoreOpenError,
} from '../../services/store/storeErrors';
import { ErrorState, Screen } from '../ui';

interface StartupFailureScreenProps {
  error: unknown;
  onRetry(): void;
}

export function StartupFailureScreen({
  error,
  onRetry,
}: StartupFailureScreenProps) {
  const { t } = useTranslation();
  const failure =
    error instanceof StoreOpenError ? error.failure : 'unreadable';
  const hint = isDiskFullError(error)
    ? t('errors.diskFull')
    : t(`errors.startup.${failure}`);
  return (
    <Screen title={t('common.appName')}>
      <ErrorState
        title={t('errors.startupTitle')}
        hint={hint}
        onRetry={onRetry}
      />
    </Screen>
  );
}
