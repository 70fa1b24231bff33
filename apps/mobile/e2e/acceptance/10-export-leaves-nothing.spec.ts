import { writeFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { unzip, validJournal, zipOf } from '@/test-utils/backups';

import { expect, test } from '../support';
import { download, restoreBackup } from '../support/files';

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

test('a large export’s temporary file is deleted soon after, or at the launch after a kill', async ({
  app,
}) => {
  const temporary = async () =>
    (await storedNames(app.page)).filter((name) => name?.endsWith('.zip'));
  const photo = new Uint8Array(17 * 2 ** 20).fill(7);
  await app.start();
  await app.goToTab('Settings');
  const file = test.info().outputPath('large.zip');
  writeFileSync(
    file,
    (await zipOf({ 'journal.json': validJournal(), 'photos/view.jpg': photo })).bytes
  );
  await restoreBackup(app, [file]);

  const [, exported] = Object.values(await unzip(await download(app, 'Export backup')));
  expect(Buffer.compare(exported!, photo)).toBe(0);
  expect(await temporary()).toHaveLength(1);
  await app.passTime(30_000);
  await expect.poll(temporary).toEqual([]);

  await download(app, 'Export backup');
  await app.kill();
  await app.reopen();
  await app.waitForToday();
  await expect.poll(temporary).toEqual([]);
});
