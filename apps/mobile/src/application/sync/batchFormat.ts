import type { ErrorObject } from 'ajv';

import { causeOf } from '@/domain/causes';
import { isLocalDate } from '@/domain/days';
import { TYPE_RULES } from '@/domain/promptTypes';
import { isPhotoId, photoFileName } from '@/domain/promptTypes/photo';
import type { Entry, Photo, Stamped, StampedSet } from '@/domain/records';

import schema from '../../../../../data/contracts/sync-batch.schema.json';
import { validatorFor } from '../validation';

const FORMAT = schema.properties.format.const;

/** Above a whole batch of the longest answers, and above any photo. */
export const LARGEST_FILE_BYTES = 100_000_000;

type CloudRecords = Omit<StampedSet, 'photos'> & { photos?: Omit<Stamped<Photo>, 'localPath'>[] };

type Refusal = { problem: 'newerFile' | 'damagedFile'; cause: string };

export type Decoded = { records: StampedSet } | Refusal;

function damaged(cause: string): Refusal {
  return { problem: 'damagedFile', cause };
}

export function countOf(records: StampedSet): number {
  return Object.values(records).reduce((count, { length }) => count + length, 0);
}

export function sizeProblem(bytes: number): Refusal | null {
  return bytes > LARGEST_FILE_BYTES ? damaged(`${bytes} bytes, above ${LARGEST_FILE_BYTES}`) : null;
}

export function encodeBatch(stored: StampedSet): Uint8Array {
  const photos = stored.photos?.map(({ localPath: _localPath, ...photo }) => photo);
  const records: CloudRecords = { ...stored, photos };
  return new TextEncoder().encode(JSON.stringify({ format: FORMAT, records }));
}

function describe(error: ErrorObject | undefined): string {
  const field = error?.params.additionalProperty;
  return field
    ? `${error.instancePath}/${field} is not a known field`
    : `${error?.instancePath} ${error?.message}`.trim();
}

/** What the schema cannot say. */
function contentProblem(records: CloudRecords): string | null {
  const fitsType = ({ deleted, type, value }: Stamped<Entry>): boolean =>
    deleted
      ? value === null
      : type === 'photo'
        ? isPhotoId(value)
        : TYPE_RULES[type].hasShape(value);
  const { entries = [], checklistItems = [], stopwatchRuns = [] } = records;
  const misfit = entries.findIndex((entry) => !fitsType(entry));
  if (misfit >= 0) return `/records/entries/${misfit}/value does not fit its type`;
  const dates = new Set([...entries, ...checklistItems, ...stopwatchRuns].map(({ date }) => date));
  const noDay = [...dates].find((date) => !isLocalDate(date));
  return noDay === undefined ? null : `${noDay} is not a day`;
}

/** Checks the whole file before any of it is used. */
export async function decodeBatch(bytes: Uint8Array): Promise<Decoded> {
  let file: { format?: unknown } | null;
  try {
    file = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    return damaged(causeOf(error));
  }
  if (typeof file?.format === 'number' && file.format > FORMAT) {
    return { problem: 'newerFile', cause: `format ${file.format}` };
  }
  const isBatch = await validatorFor<{ records: CloudRecords }>(schema);
  if (!isBatch(file)) return damaged(describe(isBatch.errors?.[0]));
  const problem = contentProblem(file.records);
  if (problem) return damaged(problem);

  const { photos, ...others } = file.records;
  const located = photos?.map((photo) => ({ ...photo, localPath: photoFileName(photo.id) }));
  return { records: { ...others, ...(located && { photos: located }) } };
}
