import type { support as source } from '../en/support';
import type { Translation } from '../translation';

export const support: Translation<typeof source> = {};
