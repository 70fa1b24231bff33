import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { FakeWidgets } from '@/platform/widgets/widgets.fake';

/** A file in data/contracts, by its name without ".json". */
export function contract(name: string) {
  const folder = path.resolve(__dirname, '../../../../data/contracts');
  return JSON.parse(readFileSync(path.join(folder, `${name}.json`), 'utf8'));
}

/** Leaves an action in the inbox as native code does, at a local time such as "2026-06-02T00:05". */
export function givenAction(widgets: FakeWidgets, time: string, fields: object) {
  const id = randomUUID();
  const action = {
    version: 1,
    id,
    date: time.slice(0, 10),
    at: new Date(time).getTime(),
    ...fields,
  };
  widgets.inbox.set(`${id}.json`, JSON.stringify(action));
  return id;
}
