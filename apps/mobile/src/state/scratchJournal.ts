import { photoInMemory } from '@/platform/photoFiles/inMemory';

import { openServices, type Services } from './services';

const opened = new WeakMap<Services, Services>();

/** A journal in memory, on which the real controls work and leave the user's own untouched. */
export async function scratchJournalFor(services: Services): Promise<Services> {
  const { ports, settings, notices } = services;
  const scratch =
    opened.get(services) ??
    (await openServices(
      {
        ...ports,
        openDatabase: ports.openScratchDatabase,
        photoFiles: photoInMemory(),
        lastWords: { hold: () => {}, held: () => null },
        settingsStorage: { load: async () => settings.getState(), save: async () => {} },
      },
      () => {}
    ));
  opened.set(services, scratch);
  scratch.view.backToToday();
  return { ...scratch, notices };
}
