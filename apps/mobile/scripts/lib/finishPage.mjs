import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { listFiles } from './files.mjs';

const ENTRY_SCRIPT = /<script src="([^"]+)" defer><\/script>/g;
const NOT_FETCHED = ['index.html', 'metadata.json', 'service-worker.js'];

/** Swaps the script tags that Expo wrote for the boot script, which also stores the app offline. */
export function finishPage(folder, id) {
  const pageFile = path.join(folder, 'index.html');
  const page = readFileSync(pageFile, 'utf8');
  const scripts = [...page.matchAll(ENTRY_SCRIPT)].map(([, src]) => src);
  const files = listFiles(folder, (name) => NOT_FETCHED.includes(name)).map((name) => `/${name}`);
  const build = { id, scripts, files: ['/', ...files] };

  const source = readFileSync(new URL('../page/boot.js', import.meta.url), 'utf8');
  const boot = `{const build = ${JSON.stringify(build)};\n${source}}`;
  const bootHash = createHash('sha256').update(boot).digest('base64');

  writeFileSync(
    pageFile,
    page
      .replace(ENTRY_SCRIPT, '')
      .replace("script-src 'self'", `$& 'sha256-${bootHash}'`)
      .replace('</body>', () => `<script>${boot}</script></body>`)
  );
}
