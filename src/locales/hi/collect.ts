import type { collect as source } from '../en/collect';
import type { Translation } from '../translation';

export const collect: Translation<typeof source> = {};
