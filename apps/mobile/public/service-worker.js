// Answers from the copy of the app that the page stores (scripts/page/boot.js).
// It knows nothing of any one build, so it cannot go stale.

self.addEventListener('install', () => self.skipWaiting());

// A page asks for this when it was loaded without the worker: at first, or by a hard reload.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

/** The server comes first for the page, so that a new build shows at the next load. */
async function page(request) {
  try {
    return await fetch(request);
  } catch (error) {
    const stored = await caches.match('/');
    if (!stored) throw error;
    return stored;
  }
}

/** Scripts and assets are named by their content, so a stored one is always right. */
async function file(request) {
  return (await caches.match(request)) ?? fetch(request);
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  event.respondWith(request.mode === 'navigate' ? page(request) : file(request));
});
