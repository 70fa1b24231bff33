import type { CloudFile, CloudFolder, Shelf } from '../types';
import { jsonOf, type DriveAccess } from './requests';
import { startSession, type DriveSession } from './session';
import { upload } from './upload';

const FILES = '/drive/v3/files';
const NOT_FOUND = 404;

/** The app's folder is flat, and a file's type tells its shelf. */
const MIME_TYPES: Record<Shelf, string> = { batches: 'application/json', photos: 'image/jpeg' };

type DriveFile = { id: string; name: string; size?: string };
type Page = { files?: DriveFile[]; nextPageToken?: string };

async function listAll(session: DriveSession, shelf: Shelf): Promise<DriveFile[]> {
  const query = new URLSearchParams({
    spaces: 'appDataFolder',
    q: `mimeType='${MIME_TYPES[shelf]}'`,
    fields: 'nextPageToken,files(id,name,size)',
    pageSize: '1000',
  });
  const files: DriveFile[] = [];
  // A page can be empty. Only a missing token ends the listing.
  for (;;) {
    const page = jsonOf<Page>(await session.send({ path: `${FILES}?${query}` }));
    files.push(...(page.files ?? []));
    if (!page.nextPageToken) return files;
    query.set('pageToken', page.nextPageToken);
  }
}

/** Google Drive's hidden folder for this app, which no other app can see. */
export function driveFolder(access: DriveAccess): CloudFolder {
  let connected: DriveSession | undefined;
  // An upload whose answer was lost is sent again, so one name can stand for several equal files.
  const ids: Record<Shelf, Map<string, string[]>> = { batches: new Map(), photos: new Map() };

  function session(): DriveSession {
    if (!connected) throw new Error('Drive is not connected yet.');
    return connected;
  }

  function remember(shelf: Shelf, { id, name }: DriveFile): void {
    ids[shelf].set(name, [...(ids[shelf].get(name) ?? []), id]);
  }

  function pathsOf(shelf: Shelf, name: string): string[] {
    return (ids[shelf].get(name) ?? []).map((id) => `${FILES}/${encodeURIComponent(id)}`);
  }

  return {
    connect: async () => {
      connected = await startSession(access);
      return connected.account;
    },
    list: async (shelf) => {
      const files = await listAll(session(), shelf);
      const byName = new Map<string, CloudFile>();
      ids[shelf].clear();
      for (const file of files) {
        remember(shelf, file);
        byName.set(file.name, { name: file.name, size: Number(file.size ?? 0), uploaded: true });
      }
      return Array.from(byName.values());
    },
    read: async (shelf, name) => {
      for (const path of pathsOf(shelf, name)) {
        const answer = await session().send({ path: `${path}?alt=media`, accept: [NOT_FOUND] });
        if (answer.status !== NOT_FOUND) return answer.bytes;
      }
      return null;
    },
    write: async (shelf, name, bytes) => {
      const id = await upload(access, session(), { name, mimeType: MIME_TYPES[shelf], bytes });
      remember(shelf, { id, name });
    },
    remove: async (shelf, name) => {
      for (const path of pathsOf(shelf, name)) {
        await session().send({ method: 'DELETE', path, accept: [NOT_FOUND] });
      }
      ids[shelf].delete(name);
    },
  };
}
