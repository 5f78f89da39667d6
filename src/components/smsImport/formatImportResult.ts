import type { TFunction } from 'i18next';
import type { ImportProgress } from '../../services/smsImport/smsImporter';
import { formatCount } from '../../utils/formatCount';

/** Describes an import that has finished or was interrupted. */
export function formatImportResult(
  t: TFunction,
  { status, addedCount, mergedCount }: ImportProgress
): string {
  const sentences: string[] = [];
  if (status === 'interrupted') {
    sentences.push(t('smsImport.interrupted'));
  }
  if (addedCount > 0) {
    sentences.push(
      t('smsImport.added', {
        count: addedCount,
        replace: { count: formatCount(addedCount) },
      })
    );
  }
  if (mergedCount > 0) {
    sentences.push(
      t('smsImport.merged', {
        count: mergedCount,
        replace: { count: formatCount(mergedCount) },
      })
    );
  }
  return sentences.join(' ') || t('smsImport.nothingNew');
}
