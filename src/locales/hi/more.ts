import type { more as source } from '../en/more';
import type { Translation } from '../translation';

export const more: Translation<typeof source> = {};
