import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { test as base, expect } from '../support';

type Elsewhere = { url: string; requests: string[] };

/** A second server on this machine, which to the browser is another origin. */
const test = base.extend<{ elsewhere: Elsewhere }>({
  // eslint-disable-next-line no-empty-pattern
  elsewhere: async ({}, runTest) => {
    const requests: string[] = [];
    const server = createServer((request, response) => {
      requests.push(request.url!);
      response.setHeader('Access-Control-Allow-Origin', '*').end();
    });
    await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));
    await runTest({ url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests });
    server.closeAllConnections();
    server.close();
  },
});

const WAYS_OUT = ['beacon', 'fetch', 'font', 'frame', 'image', 'script', 'socket', 'style', 'xhr'];

/** Runs in the page, and does what a careless library might. */
function tryEveryWayOut(url: string) {
  const add = (tag: string, props: object) =>
    document.body.append(Object.assign(document.createElement(tag), props));
  navigator.sendBeacon(`${url}/beacon`);
  fetch(`${url}/fetch`).catch(() => {});
  new FontFace('other', `url(${url}/font)`).load().catch(() => {});
  add('iframe', { src: `${url}/frame` });
  add('img', { src: `${url}/image` });
  add('script', { src: `${url}/script` });
  add('link', { rel: 'stylesheet', href: `${url}/style` });
  new WebSocket(`${url.replace('http', 'ws')}/socket`).onerror = () => {};
  const request = new XMLHttpRequest();
  request.open('GET', `${url}/xhr`);
  request.send();
}

test('the page’s policy stops every kind of request to another origin', async ({
  app,
  elsewhere,
}) => {
  await app.start();
  await app.page.evaluate(tryEveryWayOut, elsewhere.url);
  const refusals = () => app.problems.list().filter((text) => /Content Security Policy/.test(text));
  await expect.poll(() => refusals().length).toBeGreaterThanOrEqual(WAYS_OUT.length);
  await app.page.waitForTimeout(500);
  expect(elsewhere.requests).toEqual([]);
  app.problems.allow(new RegExp(new URL(elsewhere.url).host));
});

test('without the policy, the same requests get out, and the guard names each', async ({
  app,
  elsewhere,
}) => {
  await app.launch();
  await app.devTools.send('Page.enable');
  await app.devTools.send('Page.setBypassCSP', { enabled: true });
  await app.visit();
  await app.page.getByRole('button', { name: 'Continue without sync' }).waitFor();
  // The service worker has a policy of its own, which would stop most of them again.
  await app.devTools.send('Network.enable');
  await app.devTools.send('Network.setBypassServiceWorker', { bypass: true });
  await app.page.evaluate(tryEveryWayOut, elsewhere.url);

  const paths = WAYS_OUT.map((way) => `/${way}`);
  await expect.poll(() => [...new Set(elsewhere.requests)].sort()).toEqual(paths);
  const isNamed = (path: string) =>
    app.problems.list().some((text) => RegExp(`^Request to another origin: .*${path}$`).test(text));
  await expect.poll(() => paths.filter(isNamed)).toEqual(paths);
  app.problems.allow(new RegExp(new URL(elsewhere.url).host));
});
