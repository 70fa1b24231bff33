import { WEB_BUILD, buildWebApp } from './lib/build.mjs';
import { installPackages } from './lib/install.mjs';
import { serve } from './lib/serve.mjs';

const { url } = await serve(process.env.PORT || '4815', async () => {
  await installPackages();
  await buildWebApp();
  return WEB_BUILD;
});
console.log(`Morning Night Journal is at ${url.origin} (Ctrl+C stops it)`);
