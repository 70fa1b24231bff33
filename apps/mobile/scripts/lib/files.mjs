import { createHash } from 'node:crypto';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

/** The files under a folder as sorted, relative, slash-separated paths. */
export function listFiles(folder, skip = () => false, prefix = '') {
  return readdirSync(path.join(folder, prefix), { withFileTypes: true })
    .flatMap((entry) => {
      const name = prefix + entry.name;
      if (skip(name)) return [];
      return entry.isDirectory() ? listFiles(folder, skip, `${name}/`) : [name];
    })
    .sort();
}

export function fingerprint(folder, files) {
  const hash = createHash('sha256');
  for (const file of files) hash.update(`${file}\0`).update(readFileSync(path.join(folder, file)));
  return hash.digest('hex').slice(0, 16);
}
