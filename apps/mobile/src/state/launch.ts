import { createStore, type StoreApi } from 'zustand';

import { NewerDatabaseError } from '@/application/journal';
import { causeOf } from '@/domain/causes';
import type { Ports } from '@/platform/ports';

import { createServices, loadJournal, type Services } from './services';

export type LaunchState =
  | { stage: 'opening' }
  | { stage: 'openElsewhere' }
  | { stage: 'newer' | 'unreadable'; cause: string }
  /** The page says whether the journal has loaded yet. */
  | { stage: 'open'; services: Services };

export type Launch = StoreApi<LaunchState> & { retry: () => void };

/** Starts opening the journal at once, before anything is drawn. */
export function launch(ports: Ports): Launch {
  const store = createStore<LaunchState>(() => ({ stage: 'opening' }));
  const reach = (state: LaunchState): void => store.setState(state, true);

  async function open(): Promise<void> {
    reach({ stage: 'opening' });
    try {
      const services = await createServices(ports, () => reach({ stage: 'openElsewhere' }));
      const running = { stage: 'open', services } as const;
      const loading = loadJournal(services);
      reach(running);
      await loading;
      reach(running);
    } catch (error) {
      const stage = error instanceof NewerDatabaseError ? 'newer' : 'unreadable';
      reach({ stage, cause: causeOf(error) });
    }
  }

  void open();
  return { ...store, retry: open };
}
