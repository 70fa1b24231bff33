import { buildWebApp } from './lib/build.mjs';
import { installTestPackages } from './lib/install.mjs';
import { run } from './lib/project.mjs';

await installTestPackages();
await buildWebApp();
await run('playwright', ['test', ...process.argv.slice(2)]);
