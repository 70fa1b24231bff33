import type { Notifier } from './types';

function refuse(): Promise<never> {
  return Promise.reject(new Error('This needs the phone app.'));
}

/** It does not speak either: a browser may send the words to a server to have them read out. */
export const notifier: Notifier = {
  canRemind: false,
  request: refuse,
  schedule: refuse,
  cancel: refuse,
  pending: async () => [],
  speak: refuse,
};
