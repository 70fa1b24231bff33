import { readdirSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from './support';

const BUILD = path.join(__dirname, '../dist/web');
const builtFiles = () =>
  readdirSync(BUILD, { recursive: true, encoding: 'utf8' })
    .filter((name) => /^(_expo|assets).*\.\w+$/.test(name))
    .map((name) => `/${name}`);

test('from the first paint on, every file of the build loads with the network cut', async ({
  app,
}) => {
  await app.open();
  await app.page.locator('#root > *').first().waitFor({ state: 'attached' });
  await app.cutNetwork();
  await app.devTools.send('Network.clearBrowserCache');

  const files = builtFiles();
  const statuses = await app.page.evaluate(
    (urls) => Promise.all(urls.map(async (url) => (await fetch(url)).status)),
    files
  );
  expect(files).not.toEqual([]);
  expect(statuses).toEqual(files.map(() => 200));

  app.problems.allow(/never-built/);
  await expect(app.page.evaluate(() => fetch('/never-built.js'))).rejects.toThrow();
});

test('the app opens again with the network cut', async ({ app }) => {
  await app.open();
  await app.page.locator('#root > *').first().waitFor({ state: 'attached' });
  await app.cutNetwork();
  await app.reload();
  await expect(app.page.locator('#root > *').first()).toBeAttached();
});
