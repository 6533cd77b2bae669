// Keeps the web build's files, so that the page opens offline. It never touches the API.
// scripts/build-web.ts compiles it, and fills in these two.
declare const BUILD: string;
declare const FILES: string[];

/** The little of a service worker's scope that is used here; its types clash with the page's. */
interface WorkerEvent {
  request: Request;
  waitUntil(work: Promise<unknown>): void;
  respondWith(response: Promise<Response>): void;
}
declare const self: {
  location: Location;
  addEventListener(type: string, listener: (event: WorkerEvent) => void): void;
  skipWaiting(): Promise<void>;
};

const CACHE = `pacemark-${BUILD}`;
const PAGE = '/app/index.html';
/** On a poor signal the kept page is better than the newest one. */
const PAGE_WITHIN_MS = 3000;

async function keepFiles(): Promise<void> {
  await (await caches.open(CACHE)).addAll(FILES);
  await self.skipWaiting();
}

async function dropOlderBuilds(): Promise<void> {
  for (const name of await caches.keys()) {
    if (name.startsWith('pacemark-') && name !== CACHE) await caches.delete(name);
  }
}

const kept = (path: string) => caches.match(path, { cacheName: CACHE, ignoreVary: true });

async function openPage(request: Request): Promise<Response> {
  const newest = fetch(request);
  const tooLate = new Promise<null>((resolve) => setTimeout(resolve, PAGE_WITHIN_MS, null));
  const response = await Promise.race([newest.catch(() => null), tooLate]);
  return response && response.status < 500 ? response : ((await kept(PAGE)) ?? newest);
}

self.addEventListener('install', (event) => event.waitUntil(keepFiles()));
self.addEventListener('activate', (event) => event.waitUntil(dropOlderBuilds()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.mode === 'navigate') event.respondWith(openPage(request));
  else if (origin === self.location.origin && FILES.includes(pathname)) {
    event.respondWith(kept(pathname).then((response) => response ?? fetch(request)));
  }
});

export {};
