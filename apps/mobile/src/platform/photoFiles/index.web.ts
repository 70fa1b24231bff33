import type { PhotoFiles } from './types';

async function folder(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('photos', { create: true });
}

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/** A file stays empty until its write is committed, so an empty one counts as missing. */
async function existing(name: string): Promise<File | null> {
  const file = await (
    await folder()
  )
    .getFileHandle(name)
    .then((handle) => handle.getFile(), nullIfMissing);
  return file?.size ? file : null;
}

export const photoFiles: PhotoFiles = {
  write: async (name, bytes) => {
    const handle = await (await folder()).getFileHandle(name, { create: true });
    const stream = await handle.createWritable();
    await stream.write(bytes as Uint8Array<ArrayBuffer>);
    await stream.close();
  },
  read: async (name) => {
    const file = await existing(name);
    return file && new Uint8Array(await file.arrayBuffer());
  },
  remove: async (name) => {
    await (await folder()).removeEntry(name).catch(nullIfMissing);
  },
  list: async () => {
    const files: { name: string; size: number }[] = [];
    for await (const name of (await folder()).keys()) {
      const file = await existing(name);
      if (file) files.push({ name, size: file.size });
    }
    return files;
  },
  open: async (name) => {
    const file = await existing(name);
    if (!file) return null;
    const uri = URL.createObjectURL(file);
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
};
