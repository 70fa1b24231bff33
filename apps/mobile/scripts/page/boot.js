// Inlined into the built page. `build` comes from scripts/lib/finishPage.mjs.
/* global build, runApp */

const STORED_BUILD = 'storedBuild';
const { serviceWorker } = navigator;

async function storeFiles() {
  const cache = await caches.open(build.id);
  await cache.addAll(build.files);
  const [previous, ...older] = (await caches.keys()).filter((name) => name !== build.id).reverse();
  await Promise.all(older.map((name) => caches.delete(name)));
  // A tab may still run the previous build, so only its page goes.
  if (previous) await (await caches.open(previous)).delete('/');
}

async function comeUnderWorker() {
  if (serviceWorker.controller) return;
  await serviceWorker.register('/service-worker.js');
  const { active } = await serviceWorker.ready;
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve);
    active.postMessage('claim');
  });
}

// A new build is stored whole before it first runs. From the moment the app is on screen, then,
// no part of it needs the network. A browser that refuses to store it runs it from the server.
if (serviceWorker?.controller && localStorage.getItem(STORED_BUILD) === build.id) {
  runApp();
} else {
  Promise.all([storeFiles(), comeUnderWorker()])
    .then(() => localStorage.setItem(STORED_BUILD, build.id))
    .catch((error) => console.warn('The app could not be stored for offline use.', error))
    .finally(runApp);
}

// So that a journal set to Dark does not start with a white page.
document.documentElement.dataset.theme = JSON.parse(localStorage.getItem('settings'))?.theme;
