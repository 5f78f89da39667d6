import uuid from 'react-native-uuid';

/**
 * Returns a version 7 UUID. Its time prefix makes new records append to the id indexes
 * instead of scattering. The rest comes from `Math.random`, so never use it as a secret.
 */
export function createId(
  time = Date.now(),
  randomUuid: string = uuid.v4()
): string {
  const timeHex = Math.floor(time).toString(16).padStart(12, '0');
  return `${timeHex.slice(0, 8)}-${timeHex.slice(8)}-7${randomUuid.slice(15)}`;
}
