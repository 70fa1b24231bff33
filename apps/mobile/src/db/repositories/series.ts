import type { DateRange } from '@/domain/days';
import type { Prompt } from '@/domain/records';
import { TYPE_RULES, PROMPT_TYPES } from '@/domain/promptTypes';
import type { StoredSeries } from '@/domain/series';
import type { Sql } from '@/platform/database/types';

import { dayNumberSql } from '../dayNumbers';
import { ENTRIES_WITH_HEALTH, HEALTH_TABLE, selectJson } from '../tables';

const IN_RANGE = 'promptId = ?1 AND date BETWEEN ?2 AND ?3 AND deleted = 0';
const NUMBERS = `entries INDEXED BY entries_with_number
  WHERE ${IN_RANGE} AND value GLOB '[-0-9tf]*'`;
const DAY = dayNumberSql('date');

const QUERY = `SELECT '{' || (
    SELECT printf('"days":[%s],"values":[%s]', group_concat(${DAY}), group_concat(value))
    FROM (SELECT date, value FROM ${NUMBERS} AND type = ?4 ORDER BY date)
  ) || ',"rivals":' || (
    SELECT json_group_array(json_object(
      'day', ${DAY}, 'type', type, 'value', json(value), 'source', source,
      'updatedAt', updatedAt, 'deviceId', deviceId, 'deleted', json('false')))
    FROM ${ENTRIES_WITH_HEALTH} WHERE promptId = ?1 AND deleted = 0 AND date IN (
      SELECT date FROM ${NUMBERS} AND type IN (SELECT value FROM json_each(?5))
      UNION SELECT date FROM ${HEALTH_TABLE} WHERE ${IN_RANGE})
  ) || '}'`;

/** Most days hold one answer, of the prompt's own type. Those cross as two plain lists. */
export function readStoredSeries(
  sql: Sql,
  { id, type }: Prompt,
  { from, to }: DateRange
): Promise<StoredSeries> {
  const otherTypes = PROMPT_TYPES.filter((other) => other !== type && TYPE_RULES[other].toNumber);
  return selectJson(sql, QUERY, [id, from, to, type, JSON.stringify(otherTypes)]);
}
