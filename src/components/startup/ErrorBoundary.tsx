import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen } from '../ui';

interface ErrorBoundaryProps {
  children: ReactNode;
}

function CrashScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <ErrorState
        title={t('errors.screenCrashedTitle')}
        hint={t('errors.screenCrashedHint')}
        onRetry={onRetry}
      />
    </Screen>
  );
}

/** An uncaught render error would end the process, and the listener with it. React logs the error. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasCrashed: boolean }
> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    return this.state.hasCrashed ? (
      <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
