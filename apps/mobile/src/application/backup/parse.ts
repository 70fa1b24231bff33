import type { ErrorObject } from 'ajv';

import { causeOf } from '@/domain/causes';

import type { Progress } from '../export/progress';
import { validatorFor } from '../validation';
import { BackupError, type Fault, type Flaw } from './faults';
import { FORMAT, VERSION, type BackupFile } from './file';
import { unpack, type ZipEntry } from './zip';

const SCHEMA = { $ref: 'backup.schema.json' };

async function textOf(entry: ZipEntry, progress: Progress): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  function decode(bytes?: Uint8Array): void {
    try {
      text += decoder.decode(bytes, { stream: bytes !== undefined });
    } catch {
      throw new BackupError({ code: 'notUtf8' });
    }
  }
  await unpack(entry, (bytes, fraction) => {
    decode(bytes);
    return progress(fraction);
  });
  decode();
  return text;
}

function flawOf({ keyword, params, parentSchema }: ErrorObject): Flaw {
  if (keyword === 'required') return { code: 'missing' };
  const allowed: unknown[] = params.allowedValues ?? [params.type].flat();
  const choices = `${keyword === 'type' ? 'a JSON ' : ''}${allowed.map(String).join(' or ')}`;
  return { code: 'mustBe', expected: parentSchema?.title ?? choices };
}

function faultOf(errors: ErrorObject[]): Fault {
  // Where no branch of a choice fits, the choice's own title says more than its first branch.
  const error = errors.find(({ parentSchema }) => parentSchema?.title) ?? errors[0];
  if (!error) return { code: 'otherFormat' };
  const path = [...error.instancePath.split('/').slice(1), error.params.missingProperty ?? []];
  const [list = '', index, ...field] = path.flat();
  const found = error.keyword === 'required' ? undefined : error.data;
  const place = /^\d+$/.test(index ?? '')
    ? { list, record: Number(index) + 1, field: field.join('.'), found }
    : { list, record: null, field: path.flat().join('.'), found };
  return { code: 'flawed', place, flaw: flawOf(error) };
}

function jsonOf(text: string): Partial<Record<keyof BackupFile, unknown>> | null {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new BackupError({ code: 'notJson', cause: causeOf(error) });
  }
}

/** Reads journal.json and holds it to the schema. */
export async function parseJournal(entry: ZipEntry, progress: Progress): Promise<BackupFile> {
  const json = jsonOf(await textOf(entry, progress));
  if (json?.format !== FORMAT) throw new BackupError({ code: 'otherFormat' });
  if (typeof json.version === 'number' && json.version > VERSION) {
    throw new BackupError({ code: 'newer', version: json.version });
  }
  const isValid = await validatorFor<BackupFile>(SCHEMA);
  if (!isValid(json)) throw new BackupError(faultOf(isValid.errors ?? []));
  return json;
}
