import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { APP_FOLDER } from '@/test-utils/nativeProjects';
import { nativeSources } from '@/test-utils/nativeSources';

const LINT = `
  const { ESLint } = require('eslint');
  const eslint = new ESLint();
  Promise.all(
    JSON.parse(process.argv[1]).map(async ([filePath, code]) => {
      const [{ messages }] = await eslint.lintText(code, { filePath });
      return messages.map(({ ruleId, message }) => ruleId + ': ' + message).join('\\n');
    })
  ).then((complaints) => process.stdout.write(JSON.stringify(complaints)));`;

/** In a process of its own, because ESLint loads its configuration as an ES module. */
function complaintsAbout(files: [string, string][]): string[] {
  const args = ['--eval', LINT, JSON.stringify(files)];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: APP_FOLDER, encoding: 'utf8' }));
}

const NETWORK = /Only the Drive client may use the network/;
const SCREEN = 'src/screens/Example.tsx';
const REFUSED: [code: string, complaint: RegExp, file?: string][] = [
  ['void fetch(address);', NETWORK],
  ['void fetch(address);', NETWORK, 'src/platform/sync/example.ts'],
  ['void fetch(address);', NETWORK, 'src/platform/clock.ts'],
  ['void fetch(address);', NETWORK, 'modules/example/index.ts'],
  ['void globalThis.fetch(address);', NETWORK],
  ["void window['fetch'](address);", NETWORK],
  ['export const { fetch: get } = globalThis;', NETWORK],
  ['new XMLHttpRequest().open(method, address);', NETWORK],
  ['new WebSocket(address).close();', NETWORK],
  ['new RTCPeerConnection().close();', NETWORK],
  ['navigator.sendBeacon(address);', NETWORK],
  ["export { fetch } from 'expo/fetch';", NETWORK],
  ['void File.downloadFileAsync(address, folder);', NETWORK],
  ["export const picture = { uri: 'https://example.invalid/pixel.png' };", NETWORK],
  ['export const page = `<img src="https://example.invalid/${name}">`;', NETWORK],
  ['console.log(answer);', /no-console/],
  ["export * from 'sirv';", /no-extraneous-dependencies/],
];

test('lint refuses the network outside the Drive client, logging, and unlisted packages', () => {
  const [inDriveClient, ...complaints] = complaintsAbout([
    ['src/platform/sync/drive/example.ts', "void fetch('https://example.invalid');"],
    ...REFUSED.map(([code, , file = SCREEN]): [string, string] => [file, code]),
  ]);
  expect(inDriveClient).toBe('');
  expect(REFUSED.filter(([, expected], index) => !expected.test(complaints[index]!))).toEqual([]);
});

test('a comment switches those rules off only where it is known to be harmless', () => {
  const switchesOff =
    /eslint-disable[\w-]*\s*(\*\/|--|$)|eslint.*(no-restricted-(globals|syntax)|no-console|no-extraneous)/m;
  const files = ['src', 'modules']
    .flatMap((folder) =>
      readdirSync(path.join(APP_FOLDER, folder), { recursive: true, encoding: 'utf8' }).map(
        (file) => [folder, ...file.split(path.sep)].join('/')
      )
    )
    .concat('App.tsx', 'index.ts')
    .filter((file) => /\.tsx?$/.test(file) && !/__tests__|test-utils/.test(file))
    .filter((file) => switchesOff.test(readFileSync(path.join(APP_FOLDER, file), 'utf8')));
  // It reads a blob: address of the page itself.
  expect(files).toEqual(['src/platform/photoPicker/copies.web.ts']);
});

test.each([
  [
    '.swift',
    /\b(URLSession|NWConnection|WKWebView|CKContainer|NSLog|os_log|Logger|debugPrint|print)\b[(.]/,
  ],
  [
    '.kt',
    /\b(java\.net\.(?!URI|URL(En|De)coder)|okhttp3|WebView|android\.util\.Log|println|printStackTrace)/,
  ],
] as const)('the app’s own %s files open no connection and log nothing', (extension, forbidden) => {
  const sources = nativeSources(extension);
  expect(sources).not.toEqual([]);
  expect(sources.filter(({ text }) => forbidden.test(text)).map(({ file }) => file)).toEqual([]);
});
