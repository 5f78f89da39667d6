import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useObservable } from '../../../hooks/useObservable';
import { useServices } from '../../../hooks/useServices';
import { AppText, IconText, ProgressBar } from '../../ui';
import { formatImportResult } from '../formatImportResult';

/** The progress of the running import, or the result of the last one. */
export function ImportStatus() {
  const { t } = useTranslation();
  const progress = useObservable(useServices().smsImporter.progress);
  const { status, scannedCount, totalCount } = progress;
  if (status === 'idle') {
    return null;
  }
  if (status === 'running') {
    return (
      <>
        <ProgressBar
          label={t('smsImport.title')}
          fraction={scannedCount / Math.max(totalCount, 1)}
        />
        <AppText variant="small" color="secondary">
          {t('smsImport.progress', { scannedCount, totalCount })}
        </AppText>
      </>
    );
  }
  const isFinished = status === 'finished';
  return (
    <IconText
      icon={isFinished ? CircleCheck : TriangleAlert}
      iconColor={isFinished ? 'moneyIn' : 'moneyOut'}
      message={formatImportResult(t, progress)}
    />
  );
}
