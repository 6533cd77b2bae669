/** Lets the page itself open offline. Browsers allow that over HTTPS and on localhost only. */
export function keepAppOnDevice(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Where it is refused, as in some private windows, the app still works while its tab is open.
  navigator.serviceWorker.register('/app/service-worker.js').catch(() => undefined);
}
