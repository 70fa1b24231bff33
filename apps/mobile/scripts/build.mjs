import { buildWebApp } from './lib/build.mjs';
import { installPackages } from './lib/install.mjs';

await installPackages();
await buildWebApp();
