/** Lets the web build open without a network after one load. See `public/service-worker.js`. */
export function keepShellOffline(): void {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker
    .register('/service-worker.js')
    .then(() => navigator.serviceWorker.ready)
    .then(({ active }) => {
      // Fonts and lazy scripts are not named in the page, and a first visit fetches them before the worker runs.
      new PerformanceObserver((loaded) => active?.postMessage(loaded.getEntries().map(({ name }) => name))).observe({
        type: 'resource',
        buffered: true,
      });
    })
    .catch((error: unknown) => console.warn('The app could not be kept for offline use', error));
}
