import type { Transaction } from '@/db/journal';
import { RECORD_KINDS } from '@/db/tables';
import type { RecordKind } from '@/domain/records';

import { inSlices, stage, type Progress } from '../export/progress';
import { byId } from './contents';
import type { Records } from './file';
import { contentOf, type AnyRecord } from './plans/plan';

/** A record as it is written, with its `contentOf`, and the one that it takes the place of. */
export type Rewrite = { record: AnyRecord; content: string; before: AnyRecord | undefined };

const RECORDS_PER_WRITE = 5000;

/** Writes a plan. `onRewrites` is told of each slice's records, apart from those that stay as they are. */
export async function applyPlan(
  tx: Transaction,
  { stored, plan, deviceId }: { stored: Records; plan: Records; deviceId: string },
  progress: Progress,
  onRewrites: (kind: RecordKind, rewrites: Rewrite[]) => void | Promise<void>
): Promise<void> {
  const total = RECORD_KINDS.reduce((sum, kind) => sum + plan[kind].length, 0);
  let done = 0;
  for (const kind of RECORD_KINDS) {
    const own = byId<AnyRecord>(stored[kind]);
    const kindProgress = stage(progress, done / total, (done += plan[kind].length) / total);
    await inSlices<AnyRecord>(plan[kind], RECORDS_PER_WRITE, kindProgress, async (slice) => {
      const [rewrites, unchanged]: [Rewrite[], string[]] = [[], []];
      for (const planned of slice) {
        const [before, content] = [own.get(planned.id), contentOf(kind, planned)];
        if (
          before &&
          content &&
          planned.updatedAt === tx.now &&
          content === contentOf(kind, before)
        ) {
          unchanged.push(planned.id);
          continue;
        }
        // It must outdate the stored record even if that came from a clock that was ahead.
        const updatedAt = Math.max(planned.updatedAt, before ? before.updatedAt + 1 : 0);
        rewrites.push({ record: { ...planned, deviceId, updatedAt }, content, before });
      }
      await tx.renew(kind, unchanged);
      await tx.merge({ [kind]: rewrites.map(({ record }) => record) }, 'file');
      await onRewrites(kind, rewrites);
    });
  }
}
