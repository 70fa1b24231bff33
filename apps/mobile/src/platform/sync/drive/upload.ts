import { CloudError } from '../cloudError';
import { jsonOf, withRetries, type DriveAccess, type DriveAnswer } from './requests';
import type { DriveSession } from './session';

type NewFile = { name: string; mimeType: string; bytes: Uint8Array };

const UPLOADS = '/upload/drive/v3/files';
const LARGEST_SINGLE_REQUEST = 5_000_000;
/** Drive takes parts in multiples of 256 KiB. */
const PART_BYTES = 8 * 256 * 1024;
const INCOMPLETE = 308;
const JSON_TYPE = 'application/json; charset=UTF-8';

function metadataOf({ name, mimeType }: NewFile): string {
  return JSON.stringify({ name, mimeType, parents: ['appDataFolder'] });
}

function uploadWhole(session: DriveSession, file: NewFile): Promise<DriveAnswer> {
  // Random, so that no text in the file can end its part.
  const boundary = `part${Math.random()}${Math.random()}`;
  const encoder = new TextEncoder();
  const head = encoder.encode(
    `--${boundary}\r\nContent-Type: ${JSON_TYPE}\r\n\r\n${metadataOf(file)}\r\n` +
      `--${boundary}\r\nContent-Type: ${file.mimeType}\r\n\r\n`
  );
  const tail = encoder.encode(`\r\n--${boundary}--`);
  const body = new Uint8Array(head.length + file.bytes.length + tail.length);
  body.set(head);
  body.set(file.bytes, head.length);
  body.set(tail, head.length + file.bytes.length);
  return session.send({
    method: 'POST',
    path: `${UPLOADS}?uploadType=multipart&fields=id`,
    headers: { 'Content-Type': `multipart/related; boundary=${boundary}` },
    body,
  });
}

function bytesReceived({ headers }: DriveAnswer): number {
  return Number(/-(\d+)$/.exec(headers.get('Range') ?? '')?.[1] ?? -1) + 1;
}

async function uploadInParts(
  access: DriveAccess,
  session: DriveSession,
  file: NewFile
): Promise<DriveAnswer> {
  const { length } = file.bytes;
  const opened = await session.send({
    method: 'POST',
    path: `${UPLOADS}?uploadType=resumable&fields=id`,
    headers: { 'Content-Type': JSON_TYPE, 'X-Upload-Content-Length': String(length) },
    body: new TextEncoder().encode(metadataOf(file)),
  });
  // Only the query is taken from Drive's answer, so the token goes to no other address.
  const path = UPLOADS + new URL(opened.headers.get('Location') ?? '').search;
  const put = (range: string, body: Uint8Array): Promise<DriveAnswer> =>
    session.sendOnce({
      method: 'PUT',
      path,
      headers: { 'Content-Range': `bytes ${range}/${length}` },
      body,
      accept: [INCOMPLETE],
    });

  for (let sent = 0; ;) {
    const from = sent;
    const answer = await withRetries(access, async (isRetry) => {
      const progress = isRetry ? await put('*', new Uint8Array()) : null;
      if (progress && progress.status !== INCOMPLETE) return progress;
      const start = progress ? bytesReceived(progress) : from;
      const part = file.bytes.slice(start, start + PART_BYTES);
      return put(`${start}-${start + part.length - 1}`, part);
    });
    if (answer.status !== INCOMPLETE) return answer;
    sent = bytesReceived(answer);
    if (sent <= from) throw new CloudError('unreachable', 'Drive took no part of an upload.');
  }
}

/** Gives the new file's id. */
export async function upload(
  access: DriveAccess,
  session: DriveSession,
  file: NewFile
): Promise<string> {
  const answer =
    file.bytes.length > LARGEST_SINGLE_REQUEST
      ? await uploadInParts(access, session, file)
      : await uploadWhole(session, file);
  return jsonOf<{ id: string }>(answer).id;
}
