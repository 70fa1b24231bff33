import type { Locator } from '@playwright/test';

import { type Random, seededRandom } from '@/test-utils/random';

import { type App, expect, test } from '../support';

const TIME_FOR_A_KILL_MS = 90_000;

/** KILLS is shared among the tests: half while typing, a quarter each for editing and restoring. */
export function planKills(share: number) {
  const kills = Math.ceil(Number(process.env.KILLS ?? 8) * share);
  test.setTimeout((kills + 1) * TIME_FOR_A_KILL_MS);
  return { kills, random: seededRandom(Number(process.env.SEED ?? 1)) };
}

export const pause = (milliseconds: number) =>
  new Promise((resolve) => setTimeout(resolve, milliseconds));

// Tells when a transaction is about to reach the file, which is when a kill can tear it.
const ANNOUNCE_COMMITS = `{
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (message) {
    if (message.data.source === 'COMMIT') console.debug('COMMIT');
    postMessage.call(this, message);
  };
}`;

/** Presses a button that writes, and kills: half the time at any moment, else close on the commit. */
export async function killDuring(
  app: App,
  button: Locator,
  random: Random,
  longest: { work: number; commit: number }
) {
  const atCommit = random.chance(0.5);
  const delay = random.between(0, atCommit ? longest.commit : longest.work);
  await app.page.evaluate(ANNOUNCE_COMMITS);
  const commit = atCommit && app.page.waitForEvent('console', (line) => line.text() === 'COMMIT');
  // From inside the page, since a real click may return only after the write has ended.
  await button.evaluate((element: HTMLElement) => void setTimeout(() => element.click()));
  await commit;
  await pause(delay);
  await app.kill();
}

/** Lets the app open and recover by itself, then checks and returns a copy of what it holds. */
export async function reopenIntact(app: App) {
  // expo-sqlite says this of a rollback file that was killed while being made or deleted.
  app.problems.allow(/Disassociating file with bad digest/);
  await app.reopen();
  await app.waitForToday();
  // The copy would miss the rollback file of a write that the start still has under way.
  await pause(1000);
  const stored = await app.storedJournal();
  expect(stored.database.raw.pragma('integrity_check', { simple: true })).toBe('ok');
  await app.visit();
  await app.waitForToday();
  return stored;
}
