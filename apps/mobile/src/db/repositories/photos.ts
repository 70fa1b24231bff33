import type { Photo, Stamped } from '@/domain/records';
import type { Sql } from '@/platform/database/types';

import { selectJson, selectRecords } from '../tables';

export async function readPhoto(sql: Sql, id: string): Promise<Stamped<Photo> | null> {
  const [photo] = await selectRecords(sql, 'photos', 'photos WHERE id = ?', [id]);
  return photo ?? null;
}

/** The photos whose files must stay. */
export function readPhotoIdsInUse(sql: Sql): Promise<string[]> {
  return selectJson(
    sql,
    `SELECT json_group_array(id) FROM (
       SELECT value ->> '$' AS id FROM entries WHERE type = 'photo' AND NOT deleted
       UNION SELECT content FROM earlier_versions WHERE kind = 'photo'
       UNION SELECT value FROM restores, json_each(photoIds))`
  );
}
