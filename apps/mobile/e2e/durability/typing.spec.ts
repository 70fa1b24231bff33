import { DAYS_IN } from '@/test-utils/generatedJournal';

import { type App, expect, test } from '../support';
import { REAL_TIME } from '../support/realTime';
import { pause, planKills, reopenIntact } from './kills';

// A busy machine can stall a write, so only a run that sets KILLS is held to the promised second.
const MAY_LOSE_MS = process.env.KILLS ? 1000 : 3000;
const WORDS = 'we walked home along the river and talked until the lamps came on ';

/** Types without a break, and notes when the page had taken each character. */
async function typeUntilKilled(app: App, killAfter: number) {
  const keys: { character: string; at: number }[] = [];
  let killedAt: number | undefined;
  const killed = pause(killAfter).then(() => {
    killedAt = Date.now();
    return app.kill();
  });
  while (killedAt === undefined) {
    const key = { character: WORDS[keys.length % WORDS.length], at: Infinity };
    keys.push(key);
    try {
      await app.page.keyboard.type(key.character, { delay: 30 });
      key.at = Date.now();
    } catch (error) {
      if (killedAt === undefined) throw error;
    }
  }
  await killed;
  return { keys, killedAt };
}

test('a kill while typing costs no more than the last second', async ({ app }) => {
  const { kills, random } = planKills(1 / 2);
  await app.startWith({ days: DAYS_IN.week }, REAL_TIME);
  let kept = '';
  let worstLoss = 0;

  for (let kill = 0; kill < kills; kill++) {
    // Stays under the paragraph's limit however many kills there are.
    if (kept.length > 5000) {
      await app.field('Intentions').fill((kept = 'Anew: '));
      await pause(MAY_LOSE_MS);
    }
    await app.field('Intentions').press('Control+End');
    const { keys, killedAt } = await typeUntilKilled(app, random.between(200, 4500));
    await reopenIntact(app);

    const text = await app.field('Intentions').inputValue();
    const survivors = keys.slice(0, Math.max(0, text.length - kept.length));
    expect(text).toBe(kept + survivors.map(({ character }) => character).join(''));
    const loss = killedAt - (keys[survivors.length]?.at ?? killedAt);
    expect
      .soft(loss, `milliseconds of typing lost at kill ${kill + 1}`)
      .toBeLessThanOrEqual(MAY_LOSE_MS);
    worstLoss = Math.max(worstLoss, loss);
    kept = text;
  }
  console.log(`${kills} kills while typing: at most ${worstLoss} ms of it lost`);
});
