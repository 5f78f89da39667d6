import type { TFunction } from 'i18next';
import type { ListedRow } from './rowList';

/** A manual entry follows its party's current name; a detected payment keeps its payer's. */
export function getRowName(
  t: TFunction,
  { source, partyName, linkedPartyName }: ListedRow
): string {
  const name =
    source === 'manual'
      ? (linkedPartyName ?? partyName)
      : partyName || linkedPartyName;
  return name || t('common.unknownPayer');
}
