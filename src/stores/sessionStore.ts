import { create } from 'zustand';
import type { ErrorCode } from '../types';

interface SessionState {
  /** False until the token store has been read. */
  isRestored: boolean;
  token: string | null;
  /** Why the server ended the last session; null after the user's own sign-out. */
  endReason: ErrorCode | null;
}

/** Written only by services/session. */
export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  token: null,
  endReason: null,
}));
