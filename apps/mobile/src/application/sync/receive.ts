import type { Transaction } from '@/db/journal';
import { keepEarlierVersion } from '@/db/repositories/earlierVersions';
import { markSent, readCounterparts } from '@/db/repositories/outbox';
import { RECORD_KINDS } from '@/db/tables';
import { isLater, type StampedSet } from '@/domain/records';
import { lossBetween } from '@/domain/sync/losses';

/** Keeps the later of each record, and what the other one said under Earlier versions. */
export async function receive(
  tx: Transaction,
  records: StampedSet,
  thisDevice: string
): Promise<void> {
  for (const kind of RECORD_KINDS) {
    const arrivals = records[kind] ?? [];
    const counterparts = await readCounterparts(tx, kind, arrivals);
    const later = [];
    const same = [];
    for (const arrived of arrivals) {
      const stored = counterparts.get(arrived.id);
      if (!stored || isLater(arrived, stored)) later.push(arrived);
      else if (!isLater(stored, arrived)) same.push(arrived);
      const isWriting = stored && isAnswerOrItem(stored) && isAnswerOrItem(arrived);
      const loss = isWriting && lossBetween(stored, arrived, thisDevice);
      if (loss) await keepEarlierVersion(tx, { ...loss, keptAt: tx.now });
    }
    await markSent(tx, { [kind]: same });
    await tx.merge({ [kind]: later }, 'cloud');
  }
}

function isAnswerOrItem<T extends object>(
  record: T
): record is Extract<T, { value: unknown } | { text: string }> {
  return 'value' in record || 'text' in record;
}
