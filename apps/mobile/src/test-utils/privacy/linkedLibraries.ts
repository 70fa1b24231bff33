import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { APP_FOLDER, ROOT_FOLDER } from '../nativeProjects';

export type LinkedLibrary = { name: string; folder: string };

const AUTOLINKING = path.join(ROOT_FOLDER, 'node_modules/expo/bin/autolinking');

function autolinking(command: string, platform: string) {
  const args = [AUTOLINKING, command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: APP_FOLDER, encoding: 'utf8' }));
}

/** Whatever the platform's build compiles into the app, with the folder of its build files. */
export function linkedLibraries(platform: 'android' | 'ios'): LinkedLibrary[] {
  const found: LinkedLibrary[] = [];
  const { modules } = autolinking('resolve', platform === 'ios' ? 'apple' : platform);
  for (const { packageName: name, projects, pods } of modules) {
    for (const part of projects ?? pods) {
      found.push({ name, folder: part.sourceDir ?? part.podspecDir });
    }
  }
  const { dependencies } = autolinking('react-native-config', platform);
  for (const name of Object.keys(dependencies)) {
    const { sourceDir, podspecPath } = dependencies[name].platforms[platform];
    found.push({ name, folder: sourceDir ?? path.dirname(podspecPath) });
  }
  return found;
}

/** The files that match, directly in one folder of each library. */
export function libraryFiles(libraries: LinkedLibrary[], pattern: RegExp, under = '.') {
  return libraries
    .map(({ folder }) => path.join(folder, under))
    .filter((folder) => existsSync(folder))
    .flatMap((folder) =>
      readdirSync(folder)
        .filter((name) => pattern.test(name))
        .map((name) => path.join(folder, name))
    );
}

export function sortedSet(values: string[]) {
  return [...new Set(values)].sort();
}
