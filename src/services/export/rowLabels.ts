import type { TFunction } from 'i18next';
import { formatDate, formatTime } from '../../utils/dateFormat';
import type { ListedRow } from '../books/rowList';
import { getRowName } from '../books/rowName';

type GetLabel = (row: ListedRow) => string;

export interface RowLabels {
  getName: GetLabel;
  getDate: GetLabel;
  getTime: GetLabel;
  /** The UPI app or cash. Empty for credit given, where no money moved. */
  getMethod: GetLabel;
}

function cacheLabels(
  getKey: (row: ListedRow) => string | number,
  formatLabel: GetLabel
): GetLabel {
  const labels = new Map<string | number, string>();
  return (row) => {
    const key = getKey(row);
    const label = labels.get(key) ?? formatLabel(row);
    labels.set(key, label);
    return label;
  };
}

function getMinuteOfDay(time: number): number {
  const date = new Date(time);
  return date.getHours() * 60 + date.getMinutes();
}

/** Translates each distinct label once: a call to `t` costs more than drawing a cell. */
export function createRowLabels(t: TFunction): RowLabels {
  const getApp = cacheLabels(
    (row) => row.upiApp,
    (row) => t(`apps.${row.upiApp}`)
  );
  return {
    getName: (row) => getRowName(t, row),
    getDate: cacheLabels(
      (row) => new Date(row.occurredAt).setHours(0, 0, 0, 0),
      (row) => formatDate(t, row.occurredAt)
    ),
    getTime: cacheLabels(
      (row) => getMinuteOfDay(row.occurredAt),
      (row) => formatTime(t, row.occurredAt)
    ),
    getMethod: (row) => (row.direction === 'given' ? '' : getApp(row)),
  };
}
