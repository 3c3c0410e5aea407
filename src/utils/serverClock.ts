// The Date header has whole seconds and arrives late by the network's delay.
const TOLERANCE_MS = 2000;

let offsetMs = 0;

/** Milliseconds since the epoch on the server's clock, whatever the phone's says. */
export function getServerNow(): number {
  return Date.now() + offsetMs;
}

export function syncServerClock(dateHeader: string) {
  const serverTime = Date.parse(dateHeader);
  if (Math.abs(serverTime - getServerNow()) > TOLERANCE_MS) {
    offsetMs = serverTime - Date.now();
  }
}
