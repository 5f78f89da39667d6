/** Formats `+919876543210` as `+91 98765 43210`, kept on one line. An email address is unchanged. */
export function formatContact(contact: string): string {
  return contact.replace(/^(\+91)(\d{5})(\d{5})$/, '$1\u00a0$2\u00a0$3');
}
