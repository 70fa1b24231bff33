import { installTestPackages } from './lib/install.mjs';
import { ROOT, launch, stop, succeeds } from './lib/project.mjs';

const BY_CONTENT = ['--cache', '--cache-strategy', 'content'];
const STATIC_CHECKS = [
  ['eslint', ['.', '--max-warnings', '0', ...BY_CONTENT, '--cache-location', '.cache/eslint']],
  ['prettier', ['--check', '.', ...BY_CONTENT], { cwd: ROOT }],
  ['tsc', ['--incremental', '--tsBuildInfoFile', '.cache/types.tsbuildinfo']],
];

/** Holds a check's output back, so that checks running side by side do not interleave. */
async function runQuietly([tool, args, options]) {
  const child = launch(tool, args, { stdio: 'pipe', ...options });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  return { tool, passed: await succeeds(child), output };
}

async function runJest() {
  return { tool: 'jest', passed: await succeeds(launch('jest', process.argv.slice(2))) };
}

await installTestPackages();
const results = await Promise.all([...STATIC_CHECKS.map(runQuietly), runJest()]);
const failed = results.filter(({ passed }) => !passed);
for (const { output } of failed) if (output) console.error(`\n${output}`);
if (failed.length > 0) stop(`Failed: ${failed.map(({ tool }) => tool).join(', ')}`);
console.log('Lint, format, types and tests passed.');
