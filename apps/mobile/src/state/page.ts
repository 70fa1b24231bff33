import { createStore, type StoreApi } from 'zustand';

import { readPage, type Page } from '@/application/page';
import type { Journal } from '@/application/journal';
import { causeOf } from '@/domain/causes';
import type { LocalDate } from '@/domain/days';

/** The prompts, and the one day that Today shows. Nothing here grows with the journal. */
export type PageState = Page & { loaded: boolean; failure: string | null };

export type PageStore = StoreApi<PageState> & {
  /** The first read, which throws what stops it. From then on the page follows the journal. */
  load: () => Promise<void>;
  reload: () => Promise<void>;
};

/** Keeps the old object where nothing changed, so that its card does not redraw. */
function unlessEqual<T>(old: T | undefined, fresh: T): T {
  return old !== undefined && JSON.stringify(old) === JSON.stringify(fresh) ? old : fresh;
}

function sharingUnchanged(old: Page, fresh: Page): Page {
  const prompts = fresh.prompts.map((prompt) =>
    unlessEqual(
      old.prompts.find(({ id }) => id === prompt.id),
      prompt
    )
  );
  const records = Object.entries(fresh.records).map(([promptId, stored]) => [
    promptId,
    unlessEqual(old.records[promptId], stored),
  ]);
  return {
    date: fresh.date,
    prompts: unlessEqual(old.prompts, prompts),
    records: Object.fromEntries(records),
  };
}

/** The page keeps its day until the next has loaded, so no control ever shows an unloaded answer. */
export function createPage(journal: Journal, wantedDate: () => LocalDate): PageStore {
  const empty = { prompts: [], date: wantedDate(), records: {} };
  const store = createStore<PageState>(() => ({ ...empty, loaded: false, failure: null }));

  async function read(): Promise<void> {
    const fresh = await readPage(journal, wantedDate());
    store.setState({ ...sharingUnchanged(store.getState(), fresh), loaded: true, failure: null });
  }

  async function reload(): Promise<void> {
    if (!store.getState().loaded) return;
    await read().catch((error: unknown) => store.setState({ failure: causeOf(error) }));
  }

  journal.subscribe(reload);
  return { ...store, load: read, reload };
}
