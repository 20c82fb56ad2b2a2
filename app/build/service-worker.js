/* global self, caches, APP_FILES, APP_CACHE -- the build defines the last two */

const PHOTO_CACHE = 'photos';
const PHOTOS_KEPT = 400;
/** On a line that neither works nor fails, the saved app starts after this long. */
const PATIENCE_MS = 4000;

self.addEventListener('install', event => {
  event.waitUntil(
    caches
      .open(APP_CACHE)
      .then(saveApp)
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', event => {
  event.waitUntil(dropOlderApps().then(() => self.clients.claim()));
});

self.addEventListener('fetch', event => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;
  if (pathname.startsWith('/api/photos/')) event.respondWith(photo(event));
  else if (pathname.startsWith('/api/')) return;
  else if (request.mode === 'navigate') event.respondWith(page(request));
  else if (APP_FILES.includes(pathname)) event.respondWith(appFile(request));
});

/** File by file, which leaves the line to the open app. A Wi-Fi login page fails the install. */
async function saveApp(cache) {
  for (const path of APP_FILES) {
    const response = (path.startsWith('/assets/') && (await saved(path))) || (await fetch(path));
    const isPage = response.headers.get('content-type')?.startsWith('text/html') ?? false;
    if (!response.ok || isPage !== (path === '/')) throw new Error(`Could not save ${path}`);
    await cache.put(path, response);
  }
}

async function dropOlderApps() {
  for (const name of await caches.keys()) {
    if (name !== APP_CACHE && name !== PHOTO_CACHE) await caches.delete(name);
  }
}

function saved(url, cacheName) {
  return caches.match(url, { cacheName, ignoreVary: true });
}

async function appFile(request) {
  return (await saved(request.url, APP_CACHE)) ?? fetch(request);
}

/** The network comes first, since the server has pages of its own and may have a newer app. */
async function page(request) {
  const answer = fetch(request);
  const patience = new Promise(resolve => setTimeout(resolve, PATIENCE_MS));
  const response = await Promise.race([answer, patience]).catch(() => undefined);
  if (response && response.status < 500) return response;
  return (await saved('/', APP_CACHE)) ?? answer;
}

async function keepPhoto(cache, url, response) {
  await cache.put(url, response);
  for (const oldest of (await cache.keys()).slice(0, -PHOTOS_KEPT)) await cache.delete(oldest);
}

async function photo(event) {
  const { url } = event.request;
  const cache = await caches.open(PHOTO_CACHE);
  const kept = await cache.match(url, { ignoreVary: true });
  if (kept) return kept;
  const response = await fetch(event.request);
  if (response.ok && response.headers.get('content-type') === 'image/jpeg') {
    event.waitUntil(keepPhoto(cache, url, response.clone()));
  }
  return response;
}
