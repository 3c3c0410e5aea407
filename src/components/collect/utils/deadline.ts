import type { CollectionRequest } from '../../../types';

/** When a request expires, in server milliseconds. A static request never does. */
export function getDeadline({ expiresAt }: CollectionRequest): number {
  return expiresAt ? Date.parse(expiresAt) : Infinity;
}
