import { holdLastWords } from '../lastWords';
import type { Job } from './job';

export const saveOnLeaving: Job = ({ ports, autosave, drafts }) =>
  ports.watchForeground((active) => {
    if (active) return;
    drafts.closeAll();
    holdLastWords(autosave, ports.lastWords, ports.clock.now());
  });
