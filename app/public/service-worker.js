// Keeps the web build's own files, so that it opens without a network. API replies never pass through this cache.
const CACHE = 'shell-1';
const PAGE = '/';
/** Opened from the cache at once. Any other address may belong to the API, so the server is asked first. */
const APP_LINK = /^\/($|sos$|board$|chat$|my$|spot\/|post\/)/;
/** These files have a hash of their content in their names, so a kept copy is never out of date. */
const BUILD_FILE = /^\/(_expo\/static|assets)\//;
const NAMED_IN_PAGE = /\/_expo\/static\/[^"]+/g;

const isBuildFile = (url) => url.origin === self.location.origin && BUILD_FILE.test(url.pathname);
const kept = (address) => caches.match(address, { cacheName: CACHE, ignoreVary: true });
const filesNamedIn = async (page) => (await page?.clone().text())?.match(NAMED_IN_PAGE) ?? [];

/** A Wi-Fi sign-in portal answers every address with a page. */
const isFile = (response) => response.status === 200 && !response.headers.get('content-type')?.includes('text/html');

async function keepFile(address) {
  if (await kept(address)) return;
  const response = await fetch(address);
  if (!isFile(response)) throw new Error(`${address} is not available`);
  await (await caches.open(CACHE)).put(address, response);
}

/** The page is replaced last, so a release that arrives in part leaves the previous one working. */
async function keepLatestRelease() {
  const page = await fetch(PAGE, { cache: 'no-cache' });
  const files = await filesNamedIn(page);
  if (!page.ok || page.redirected || files.length === 0) throw new Error('The server did not answer with the app');
  await Promise.all(files.map(keepFile));

  const cache = await caches.open(CACHE);
  const previous = await filesNamedIn(await kept(PAGE));
  await cache.put(PAGE, page);
  if (previous.join() === files.join()) return;
  // An open tab may still be loading the previous release. Fonts and images are shared between releases, and stay.
  for (const request of await cache.keys()) {
    const { pathname } = new URL(request.url);
    if (pathname.startsWith('/_expo/') && ![...files, ...previous].includes(pathname)) await cache.delete(request);
  }
}

async function openPage(request) {
  const page = await kept(PAGE);
  if (!page) return fetch(request);
  return APP_LINK.test(new URL(request.url).pathname) ? page : fetch(request).catch(() => page);
}

self.addEventListener('install', (event) => event.waitUntil(keepLatestRelease().then(() => self.skipWaiting())));
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

// The page reports the addresses that it has loaded.
self.addEventListener('message', (event) => {
  event.waitUntil(Promise.allSettled(event.data.filter((address) => isBuildFile(new URL(address))).map(keepFile)));
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.method !== 'GET') return;
  if (request.mode === 'navigate') {
    event.respondWith(openPage(request));
    // A new release is fetched in the background and opens next time. Without a network, the next visit tries again.
    event.waitUntil(Promise.allSettled([keepLatestRelease()]));
  } else if (isBuildFile(new URL(request.url))) {
    event.respondWith(kept(request).then((file) => file ?? fetch(request)));
  }
});
