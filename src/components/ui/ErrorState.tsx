import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  hint: string;
  onRetry(): void;
}

export function ErrorState({ title, hint, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={TriangleAlert} title={title} hint={hint}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
