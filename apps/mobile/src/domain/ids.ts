import { parse, v5 } from 'uuid';

import type { LocalDate, Session } from './days';
import type { Entry } from './records';

// Ids are derived wherever two devices could make the same thing, so that both make one record.
// Stored journals depend on this namespace and on the order of the parts.
const NAMESPACE = parse('7c1e4f52-3b9a-4d68-a0c7-5e2f8d91b634');

function derive(...parts: string[]): string {
  return v5(parts.join('/'), NAMESPACE);
}

export function defaultPromptId(name: string): string {
  return derive('prompt', name);
}

export function promptOrderId(session: Session): string {
  return derive('order', session);
}

export function entryId(entry: Pick<Entry, 'promptId' | 'date' | 'type' | 'source'>): string {
  return derive('entry', entry.promptId, entry.date, entry.type, entry.source);
}

export function carriedItemId(originId: string, date: LocalDate): string {
  return derive('carried', originId, date);
}

export function standingItemId(promptId: string, date: LocalDate, text: string): string {
  return derive('standing', promptId, date, text);
}

export function stopwatchRunId(promptId: string, date: LocalDate): string {
  return derive('run', promptId, date);
}
