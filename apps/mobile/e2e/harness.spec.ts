import { type App, expect, expectNothingClipped, test } from './support';

const localTime = (app: App) => app.page.evaluate(() => new Date().toString());

test('the clock and the time zone move, and carry on after a kill', async ({ app }) => {
  await app.open({ now: '2026-06-03T07:15', timeZone: 'Asia/Tokyo' });
  expect(await localTime(app)).toMatch(/Jun 03 2026 07:1/);
  await app.setTimeZone('America/Denver');
  expect(await localTime(app)).toMatch(/Jun 02 2026 16:1/);
  await app.setTime('2026-06-04T23:30');
  await app.passTime(3_600_000);
  await app.reload();
  expect(await localTime(app)).toMatch(/Jun 05 2026 00:3/);
  await app.kill();
  await app.reopen();
  expect(await localTime(app)).toMatch(/Jun 05 2026 00:3/);
});

test('the clipping check notices text that is cut off only when large', async ({ app }) => {
  await app.launch();
  await app.page.setContent('<p style="height: 20px; overflow: hidden">Evening walk</p>');
  await expect(expectNothingClipped(app.page)).rejects.toThrow(/text at 200%[^]*Evening walk/);
});
