import type { Page } from '@playwright/test';

import { expect, test } from '../support';
import { download } from '../support/files';

/** The name of all that the app keeps in the browser. */
function storedNames(page: Page) {
  return page.evaluate(async () => {
    const names = Object.keys(localStorage);
    const folders = [await navigator.storage.getDirectory()];
    for (const folder of folders) {
      for await (const item of folder.values()) {
        if (item.kind === 'directory') folders.push(item as FileSystemDirectoryHandle);
        else names.push(`${folder.name}/${item.name}`);
      }
    }
    for (const cache of await caches.keys()) {
      names.push(...(await (await caches.open(cache)).keys()).map(({ url }) => url));
    }
    return [...names, ...(await indexedDB.databases()).map(({ name }) => name)].sort();
  });
}

test('Acceptance check 10: an exported CSV is handed over, and no file remains', async ({
  app,
}) => {
  await app.start();
  await app.field('Intentions').fill('Repot the basil');
  await app.goToTab('Settings');
  const before = await storedNames(app.page);

  const { name, bytes } = await download(app, 'Export CSV');
  expect(name).toBe('journal-2026-06-03.csv');
  expect(bytes.toString()).toBe(
    '\ufeffdate,session,prompt,type,value\r\n2026-06-03,morning,Intentions,paragraph,Repot the basil\r\n'
  );
  await expect(app.page.getByRole('progressbar', { name: 'Progress' })).toHaveCount(0);
  expect(await storedNames(app.page)).toEqual(before);
});
