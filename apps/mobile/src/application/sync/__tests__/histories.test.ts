import fc from 'fast-check';

import { playHistory, histories } from '@/test-utils/syncHistory';

const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 300);
const SEED = Number(process.env.SYNC_SEED ?? 1);

test(
  `${HISTORIES} random histories on three devices end with one journal and lose no text`,
  () => fc.assert(fc.asyncProperty(histories, playHistory), { seed: SEED, numRuns: HISTORIES }),
  HISTORIES * 2000
);
