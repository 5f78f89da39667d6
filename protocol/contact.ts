export interface Contact {
  kind: 'email' | 'mobile';
  /** A lower-case address, or an Indian mobile number as +91 and ten digits. */
  value: string;
}

const MAX_CONTACT_LENGTH = 254;
// Direction marks and zero-width characters, which arrive with text pasted from a contacts app.
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const EMAIL_ADDRESS =
  /^[a-z0-9_%+'=&-]+(?:\.[a-z0-9_%+'=&-]+)*@(?:[a-z0-9][a-z0-9-]*\.)+[a-z][a-z0-9-]+$/;
const NUMBER_SEPARATORS = /[\s().\u2010-\u2015-]/g;
const MOBILE_NUMBER = /^(?:\+91|0091|091|91)?0?([6-9]\d{9})$/;

/** Returns the canonical form of an email address or Indian mobile number, or null if `text` is neither. */
export function parseContact(text: string): Contact | null {
  if (text.length > MAX_CONTACT_LENGTH) {
    return null;
  }
  const cleaned = text.replace(INVISIBLE_CHARACTERS, '').trim().toLowerCase();
  if (EMAIL_ADDRESS.test(cleaned)) {
    return { kind: 'email', value: cleaned };
  }
  const match = MOBILE_NUMBER.exec(cleaned.replace(NUMBER_SEPARATORS, ''));
  return match ? { kind: 'mobile', value: `+91${match[1]}` } : null;
}
