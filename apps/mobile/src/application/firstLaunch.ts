import type { Journal } from '@/db/journal';
import { SESSIONS } from '@/domain/days';
import { defaultPrompts, type DefaultPromptWords } from '@/domain/defaultPrompts';
import { promptOrderId } from '@/domain/ids';
import { activePrompts } from '@/domain/prompts';

export function createDefaultPrompts(journal: Journal, words: DefaultPromptWords): Promise<void> {
  return journal.write((tx) => {
    const prompts = defaultPrompts(words, tx.now);
    const promptOrders = SESSIONS.map((session) => ({
      id: promptOrderId(session),
      session,
      promptIds: activePrompts(prompts, session).map(({ id }) => id),
    }));
    return tx.seed({ prompts, promptOrders });
  });
}
