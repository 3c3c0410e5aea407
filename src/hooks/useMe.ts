import { createContext, useContext } from 'react';
import type { Me } from '../types';

export const MeContext = createContext<Me | null>(null);

/** The signed-in user and their business. Signed-in screens mount only once these are loaded. */
export function useMe() {
  const me = useContext(MeContext);
  if (!me) {
    throw new Error('useMe was called outside a signed-in screen');
  }
  return {
    ...me,
    isOwner: me.user.role === 'owner',
    isSuspended: me.business.status === 'suspended',
  };
}
