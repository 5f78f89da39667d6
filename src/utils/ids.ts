import uuid from 'react-native-uuid';

/** Returns a UUID from `Math.random`: suitable for record ids, never for secrets. */
export function createId(): string {
  return uuid.v4();
}
