/**
 * Runs `action` at once, then at most once per `intervalMs`. A call made
 * during the interval is not lost: it runs when the interval ends.
 */
export function createThrottle(action: () => void, intervalMs: number) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasPendingCall = false;

  function run() {
    if (timer !== undefined) {
      hasPendingCall = true;
      return;
    }
    hasPendingCall = false;
    timer = setTimeout(() => {
      timer = undefined;
      if (hasPendingCall) {
        run();
      }
    }, intervalMs);
    action();
  }

  function cancel() {
    clearTimeout(timer);
    timer = undefined;
  }

  return { run, cancel };
}
