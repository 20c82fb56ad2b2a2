/** Lets the app start without a connection. Browsers allow that only on https and localhost. */
export function keepAppOffline(): void {
  // A failure is tried again on the next start.
  navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
}
