import { PROMPT_TYPES, TYPE_RULES } from '@/domain/promptTypes';
import type { WrittenDay } from '@/domain/search';
import type { Sql } from '@/platform/database/types';

import { dateSql } from '../dayNumbers';
import { selectJson } from '../tables';

const TEXT_TYPES = PROMPT_TYPES.filter((type) => TYPE_RULES[type].family === 'text')
  .map((type) => `'${type}'`)
  .join(', ');

/** `days` selects day numbers. A to-do's untouched copies are left out: it is found where written. */
function textsQuery(days: string): string {
  const date = dateSql('day');
  return `SELECT json_group_array(json_object('day', day, 'date', ${date}, 'texts', json((
      SELECT json_group_array(json_object('promptId', promptId, 'text', json(text))) FROM (
        SELECT promptId, value AS text FROM entries
          WHERE date = ${date} AND deleted = 0 AND type IN (${TEXT_TYPES})
        UNION ALL SELECT promptId, json_quote(text) FROM checklist_items
          WHERE date = ${date} AND NOT deleted AND NOT untouched)))))
    FROM (${days})`;
}

/** Days whose text has changed since it was last folded. */
export function readUnfoldedDays(sql: Sql, limit: number): Promise<WrittenDay[]> {
  return selectJson(sql, textsQuery('SELECT day FROM search_days WHERE text IS NULL LIMIT ?'), [
    limit,
  ]);
}

export async function hasUnfoldedDays(sql: Sql): Promise<boolean> {
  return (await sql.all('SELECT day FROM search_days WHERE text IS NULL LIMIT 1')).length > 0;
}

export function writeFoldedDays(sql: Sql, days: [day: number, text: string][]): Promise<void> {
  return sql.run(
    'INSERT OR REPLACE INTO search_days SELECT value ->> 0, value ->> 1 FROM json_each(?)',
    [JSON.stringify(days)]
  );
}

/** The latest days that hold all of some folded words. `instr` knows no wildcards. */
export function readDaysWith(sql: Sql, words: string[], limit: number): Promise<WrittenDay[]> {
  const holdsAll = words.map(() => 'instr(text, ?)').join(' AND ');
  return selectJson(
    sql,
    textsQuery(`SELECT day FROM search_days WHERE ${holdsAll} ORDER BY day DESC LIMIT ?`),
    [...words, limit]
  );
}
