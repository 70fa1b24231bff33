import { installPackages } from './lib/install.mjs';
import { run } from './lib/project.mjs';

await installPackages();
await run('expo', process.argv.slice(2));
