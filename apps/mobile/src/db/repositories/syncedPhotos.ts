import type { Sql } from '@/platform/database/types';

import { selectJson } from '../tables';

const ANSWERS = `SELECT value ->> '$' AS id, date FROM entries WHERE type = 'photo' AND NOT deleted`;

/** The photos that are answers now, latest day first. */
export function readAnswerPhotoIds(sql: Sql): Promise<string[]> {
  return selectJson(sql, `SELECT json_group_array(id) FROM (${ANSWERS} ORDER BY date DESC)`);
}

/** The photos that were replaced or cleared before `instant`, as far as this device knows. */
export function readPhotoIdsDroppedBefore(sql: Sql, instant: number): Promise<string[]> {
  return selectJson(
    sql,
    `SELECT json_group_array(photos.id) FROM photos JOIN entries ON entries.id = entryId
     WHERE max(photos.updatedAt, entries.updatedAt) < ?
       AND photos.id NOT IN (SELECT id FROM (${ANSWERS}))`,
    [instant]
  );
}
