import { carryTodos } from '@/application/checklists';

import { onEachVisit, stopAll, type Job } from './job';

/** Any change to to-dos can open one: a sync, a restore, or an item added to an earlier day. */
export const carryForward: Job = (services) => {
  const { journal, view, notices } = services;
  const carry = (): void => {
    carryTodos(journal, view.getState().today).catch(notices.fail);
  };
  // While an earlier day is open, its to-dos may be half typed.
  const carryIfOnToday = (): void => {
    const { date, today } = view.getState();
    if (date === today) carry();
  };
  return stopAll(
    onEachVisit(services, carry),
    view.subscribe(({ date }, before) => date !== before.date && carryIfOnToday()),
    journal.subscribe(({ kinds, fromCloud }) => {
      if (fromCloud) carry();
      else if (kinds.has('prompts')) carryIfOnToday();
    })
  );
};
