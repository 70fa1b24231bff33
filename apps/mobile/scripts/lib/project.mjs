import { spawn } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const APP = fileURLToPath(new URL('../..', import.meta.url));
export const ROOT = path.resolve(APP, '../..');

/** Starts an installed tool, or npm, in the app's folder. */
export function launch(command, args, { env, ...options } = {}) {
  const bins = [APP, ROOT].map((folder) => path.join(folder, 'node_modules', '.bin'));
  return spawn(command, args, {
    cwd: APP,
    stdio: 'inherit',
    // On Windows, tools are batch files.
    shell: process.platform === 'win32',
    env: {
      ...process.env,
      PATH: [...bins, process.env.PATH].join(path.delimiter),
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
    ...options,
  });
}

export function succeeds(child) {
  return new Promise((resolve, reject) => {
    child.on('error', reject).on('close', (code) => resolve(code === 0));
  });
}

export function stop(reason) {
  console.error(reason);
  process.exit(1);
}

/** Runs a command to its end, and stops this script if it fails. */
export async function run(command, args, options) {
  if (!(await succeeds(launch(command, args, options)))) {
    stop(`\`${[command, ...args].join(' ')}\` failed.`);
  }
}
