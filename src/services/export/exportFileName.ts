import moment from 'moment';
import type { TimeRange } from '../../types/records';

// Everything except ASCII letters, digits and the Indic blocks.
const UNSAFE_CHARACTERS = /[^a-z0-9\u0900-\u0d7f]+/gi;
const JOINERS = /\u200c|\u200d/g;
// At three UTF-8 bytes a character, two names and two dates stay below the 255-byte limit.
const MAX_NAME_LENGTH = 32;

function sanitizeName(name: string): string {
  return name
    .replace(JOINERS, '')
    .replace(UNSAFE_CHARACTERS, '-')
    .slice(0, MAX_NAME_LENGTH)
    .replace(/^-|-$/g, '');
}

interface FileNameParts {
  shopName: string;
  partyName?: string;
  range?: TimeRange;
  extension: 'pdf' | 'csv';
}

/** Returns a name such as `Khanak_Tulsi-Kirana_2027-01-04_2027-01-10.pdf`. */
export function createExportFileName({
  shopName,
  partyName = '',
  range,
  extension,
}: FileNameParts): string {
  const days = (range ? [range.from, range.to - 1] : []).map((time) =>
    moment(time).format('YYYY-MM-DD')
  );
  const parts = [
    'Khanak',
    sanitizeName(shopName),
    sanitizeName(partyName),
    ...new Set(days),
  ];
  return `${parts.filter((part) => part !== '').join('_')}.${extension}`;
}
