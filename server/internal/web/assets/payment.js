// Reloads the payment page when its state changes. An expired page polls too,
// because a late payment still succeeds.
const POLL_INTERVAL_MS = 2000;
const POLL_TIMEOUT_MS = 10000;
const renderedState = document.currentScript.dataset.state;

async function reloadIfChanged() {
  const response = await fetch(`${location.pathname}/state`, {
    signal: AbortSignal.timeout(POLL_TIMEOUT_MS),
  });
  if (response.ok && (await response.json()).state !== renderedState) {
    location.reload();
  }
}

function pollState() {
  reloadIfChanged()
    // The next poll retries after a network failure.
    .catch(() => {})
    .then(() => setTimeout(pollState, POLL_INTERVAL_MS));
}

pollState();
