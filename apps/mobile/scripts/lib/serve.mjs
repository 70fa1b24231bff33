import { once } from 'node:events';
import { createServer } from 'node:http';

import { stop } from './project.mjs';

const HOST = '127.0.0.1';
const NAMED_BY_CONTENT = /[-.][0-9a-f]{32}[.@]/;
// The page carries its own policy. A worker takes one only from its response.
const WORKER_POLICY = "default-src 'self'; script-src 'self' 'wasm-unsafe-eval'";

function setHeaders(response, pathname) {
  const caching = NAMED_BY_CONTENT.test(pathname) ? 'max-age=31536000, immutable' : 'no-cache';
  response.setHeader('Cache-Control', caching);
  response.setHeader('X-Content-Type-Options', 'nosniff');
  if (pathname.endsWith('.js')) response.setHeader('Content-Security-Policy', WORKER_POLICY);
}

/** Takes the port at once, and answers from the folder that `prepare` resolves to. */
export async function serve(port, prepare) {
  if (!/^\d+$/.test(port) || port > 65535) {
    stop(`PORT must be a number up to 65535, not "${port}".`);
  }
  const server = createServer().listen(Number(port), HOST);
  await once(server, 'listening').catch((error) =>
    stop(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is busy. Stop the program that uses it, which may be this app.\n` +
            'The browser keeps a journal for each port, so on another PORT yours would look empty.'
        : `Cannot listen on port ${port}: ${error.message}`
    )
  );
  const handler = prepare().then(async (folder) => {
    const { default: sirv } = await import('sirv');
    // `dev` looks files up on each request, so a rebuild needs no restart.
    return sirv(folder, { dev: true, single: true, setHeaders });
  });
  server.on('request', async (request, response) => (await handler)(request, response));
  await handler;
  return { server, url: new URL(`http://${HOST}:${server.address().port}`) };
}
