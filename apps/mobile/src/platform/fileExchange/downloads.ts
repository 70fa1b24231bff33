// The browser's share sheet.
import { MIME_TYPES } from './formats';
import type { FileExchange } from './types';

const FOLDER = 'temporary';
/** A browser frees a downloaded blob only at its leisure, so a larger export goes through a file. */
const LARGEST_IN_MEMORY = 16 * 1024 * 1024;
/** A page is not told when a download has finished reading. */
const DOWNLOAD_ENDS_WITHIN_MS = 30_000;

type OnDisk = {
  handle: FileSystemFileHandle;
  stream: FileSystemWritableFileStream;
  remove: () => Promise<void>;
};

async function folder(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(FOLDER, { create: true });
}

async function temporaryFile(name: string): Promise<OnDisk> {
  const exports = await folder();
  const handle = await exports.getFileHandle(`${crypto.randomUUID()}-${name}`, { create: true });
  const remove = (): Promise<void> => exports.removeEntry(handle.name);
  return { handle, stream: await handle.createWritable(), remove };
}

export const createDownload: FileExchange['create'] = async (name, kind) => {
  const held: Uint8Array<ArrayBuffer>[] = [];
  let size = 0;
  let onDisk: OnDisk | undefined;
  let href: string | undefined;

  function forget(): void {
    if (href) URL.revokeObjectURL(href);
    // If this fails, the next launch removes the file.
    onDisk?.stream
      .abort()
      .then(onDisk.remove)
      .catch(() => {});
  }

  return {
    append: async (bytes) => {
      held.push(bytes as Uint8Array<ArrayBuffer>);
      size += bytes.length;
      if (size <= LARGEST_IN_MEMORY) return;
      onDisk ??= await temporaryFile(name);
      for (const piece of held.splice(0)) await onDisk.stream.write(piece);
    },
    share: async () => {
      await onDisk?.stream.close();
      const file = await onDisk?.handle.getFile();
      href = URL.createObjectURL(file ?? new Blob(held.splice(0), { type: MIME_TYPES[kind] }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
    },
    discard: () => (href ? void setTimeout(forget, DOWNLOAD_ENDS_WITHIN_MS) : forget()),
  };
};

export const findLeftovers: FileExchange['findLeftovers'] = async () => {
  const exports = await folder();
  const names: string[] = [];
  for await (const name of exports.keys()) names.push(name);
  return async () => {
    for (const name of names) await exports.removeEntry(name);
  };
};
