import { inJournalOrder } from '@/domain/prompts';
import type { Prompt, PromptOrder, Stamped } from '@/domain/records';
import type { Sql } from '@/platform/database/types';

import { recordsQuery, selectJson } from '../tables';

/** Every prompt in the journal's order, removed ones included. */
export async function readPrompts(sql: Sql): Promise<Stamped<Prompt>[]> {
  const [prompts, orders] = await selectJson<[Stamped<Prompt>[], PromptOrder[]]>(
    sql,
    `SELECT json_array(
       json((${recordsQuery('prompts', 'prompts WHERE NOT deleted')})),
       json((${recordsQuery('promptOrders', 'prompt_orders')})))`
  );
  return inJournalOrder(prompts, orders);
}
