import type { EarlierVersion } from '../earlierVersions';
import { TYPE_RULES } from '../promptTypes';
import { isLater, type ChecklistItem, type Entry, type Stamped } from '../records';

type Written = Stamped<Entry> | Stamped<ChecklistItem>;
type Content = Pick<EarlierVersion, 'kind' | 'content'>;

/** The words or the photo that the user put into a record. */
function contentOf(record: Written): Content | null {
  if (record.deleted) return null;
  if ('text' in record) {
    return record.untouched || record.standing ? null : { kind: 'item', content: record.text };
  }
  if (typeof record.value !== 'string') return null;
  if (record.type === 'photo') return { kind: 'photo', content: record.value };
  return TYPE_RULES[record.type].family === 'text' ? { kind: 'text', content: record.value } : null;
}

/** What this device should keep when two versions of a record meet. */
export function lossBetween(
  stored: Written,
  arrived: Written,
  thisDevice: string
): Omit<EarlierVersion, 'keptAt'> | null {
  const [winner, loser] = isLater(arrived, stored) ? [arrived, stored] : [stored, arrived];
  const lost = contentOf(loser);
  if (!lost || contentOf(winner)?.content.includes(lost.content)) return null;
  const isOwn = stored.deviceId === thisDevice;
  const sameWriter = stored.deviceId === arrived.deviceId;
  // A device keeps what its own edits replace. What lost to this device's edit on the way here is
  // kept as well, because its writer may never sync again.
  const matters = loser === stored ? isOwn || !sameWriter : isOwn && !sameWriter;
  return matters ? { ...lost, promptId: loser.promptId, date: loser.date, reason: 'synced' } : null;
}
