import { groupDigits } from '../../../utils';
import type { KeypadKey } from '../../ui';

// Six digits can exceed the limit, so that the error can name it.
const ENTRY_PATTERN = /^\d{1,6}(\.\d{0,2})?$/;

/** Returns the amount's text after a key press. A key that would make it unreadable is ignored. */
export function applyAmountKey(text: string, key: KeypadKey): string {
  if (key === 'backspace') {
    return text.slice(0, -1);
  }
  const next = (text + key).replace(/^\./, '0.').replace(/^0(?=\d)/, '');
  return ENTRY_PATTERN.test(next) ? next : text;
}

/** Groups the rupees and leaves the paise as typed: '1250.5' becomes '1,250.5'. */
export function formatAmountEntry(text: string): string {
  return text.replace(/^\d+/, groupDigits);
}
