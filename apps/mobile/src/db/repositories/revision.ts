import type { Sql } from '@/platform/database/types';

import { selectJson } from '../tables';

/** It rises with every write of a record, wherever the record came from. */
export function readRevision(sql: Sql): Promise<number> {
  return selectJson(sql, 'SELECT revision FROM journal_state');
}
