/** `contact` is an email address or a phone number, as the operator typed it. */
export function buildContactUrl(contact: string): string {
  return contact.includes('@')
    ? `mailto:${contact}`
    : `tel:${contact.replace(/[^\d+]/g, '')}`;
}
