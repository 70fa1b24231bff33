import type { HeldEdits } from '../services';
import { stopAll, type Job } from './job';

export const saveOnLeaving: Job = ({ ports, autosave, drafts }) =>
  stopAll(
    ports.watchForeground((active) => {
      if (active) return;
      const held: HeldEdits = { at: ports.clock.now(), edits: autosave.waitingEdits() };
      drafts.closeAll();
      void autosave.flush();
      if (held.edits.length > 0) ports.lastWords.hold(JSON.stringify(held));
    }),
    autosave.subscribe(({ unsaved }, before) => {
      if (before.unsaved && !unsaved) ports.lastWords.hold(null);
    })
  );
