import { create } from 'zustand';

interface LiveState {
  /** True while the socket delivers events. Otherwise screens poll. */
  isConnected: boolean;
  /** When the socket last proved that the cache is current, on the phone's clock. */
  lastHeartbeatAt: number;
}

/** Written only by services/live. */
export const useLiveStore = create<LiveState>(() => ({
  isConnected: false,
  lastHeartbeatAt: 0,
}));
