import type { wallet as source } from '../en/wallet';
import type { Translation } from '../translation';

export const wallet: Translation<typeof source> = {};
