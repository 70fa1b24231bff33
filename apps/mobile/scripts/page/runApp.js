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

// A new browser process is slow to load its first locale and its first fonts. These two have it
// do so while the app's code is on its way.
function loadLocale() {
  new Intl.DateTimeFormat(navigator.language, { dateStyle: 'full', timeZone: 'UTC' }).format(0);
  (1.5).toLocaleString(navigator.language);
}

function loadFonts() {
  const samples = [400, 500, 700].map((weight) => {
    const sample = Object.assign(document.createElement('span'), { textContent: 'Today' });
    // react-native-web's system font.
    sample.style.font = `${weight} 1rem -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`;
    return sample;
  });
  document.body.append(...samples);
  document.body.getBoundingClientRect();
  for (const sample of samples) sample.remove();
}

// eslint-disable-next-line no-unused-vars -- boot.js calls it.
function runApp() {
  startSqliteWorker();
  for (const src of build.scripts) {
    document.head.append(Object.assign(document.createElement('script'), { src, async: false }));
  }
  if (build.sharedChunk) deferSharedChunk();
  loadLocale();
  // Starting the worker needs this thread for a moment first.
  setTimeout(loadFonts, 5);
}
