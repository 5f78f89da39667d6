export const FAILURE_MODES = ['none', 'serverError', 'unauthorized'] as const;

/** The body of GET and PUT /dev/faults. */
export interface Faults {
  delayMs: number;
  failure: (typeof FAILURE_MODES)[number];
}

/** An element of the reply to GET /dev/codes. */
export interface SentCode {
  contact: string;
  code: string;
}
