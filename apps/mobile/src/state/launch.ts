import { createStore, type StoreApi } from 'zustand';

import { NewerDatabaseError } from '@/application/journal';
import { causeOf } from '@/domain/causes';
import type { Ports } from '@/platform/ports';

import { openServices, type Services } from './services';

export type LaunchState =
  | { stage: 'opening' }
  | { stage: 'openElsewhere' }
  | { stage: 'newer' | 'unreadable'; cause: string }
  | { stage: 'open'; services: Services };

export type Launch = StoreApi<LaunchState> & { retry: () => void };

/** Starts opening the journal at once, before anything is drawn. */
export function launch(ports: Ports): Launch {
  const store = createStore<LaunchState>(() => ({ stage: 'opening' }));
  const reach = (state: LaunchState): void => store.setState(state, true);

  function open(): void {
    reach({ stage: 'opening' });
    openServices(ports, () => reach({ stage: 'openElsewhere' })).then(
      (services) => reach({ stage: 'open', services }),
      (error: unknown) =>
        reach({
          stage: error instanceof NewerDatabaseError ? 'newer' : 'unreadable',
          cause: causeOf(error),
        })
    );
  }

  open();
  return { ...store, retry: open };
}
