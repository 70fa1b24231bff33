// Inlined into the built page, before boot.js. `build` comes from scripts/lib/finishPage.mjs.
/* global build */

/** Starts SQLite while the app's code is still loading; otherwise one would follow the other. */
function startSqliteWorker() {
  const worker = new Worker(build.worker);
  // Read by src/platform/database/index.web.ts.
  globalThis.workerHoldsJournal = new Promise((resolve, reject) => {
    worker.addEventListener('message', ({ data }) => resolve(data.holdsLock), { once: true });
    worker.addEventListener('error', () => reject(new Error('SQLite could not be loaded.')));
  });
  // expo-sqlite takes no worker from outside, so the one that it asks for is answered with this.
  globalThis.Worker = new Proxy(Worker, {
    construct: (Native, [url, options]) =>
      String(url).includes('/worker-') ? worker : new Native(url, options),
  });
}

/** Expo would load what lazy chunks have in common at start. This loads it with the first of them. */
function deferSharedChunk() {
  let load;
  Object.defineProperty(globalThis, '__loadBundleAsync', {
    set: (expoLoader) => (load = expoLoader),
    get: () => (chunk) => load(build.sharedChunk).then(() => load(chunk)),
  });
}

// eslint-disable-next-line no-unused-vars -- boot.js calls it.
function runApp() {
  for (const src of build.scripts) {
    document.head.append(Object.assign(document.createElement('script'), { src, async: false }));
  }
  startSqliteWorker();
  if (build.sharedChunk) deferSharedChunk();
}
