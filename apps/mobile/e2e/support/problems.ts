import type { BrowserContext, Page } from '@playwright/test';

import { APP_URL } from './address';

const LOCAL_URL = /^(blob|data|about):/;

/** Collects what no test may cause: a request to another origin, a console complaint, a crash. */
export class Problems {
  private found: string[] = [];
  // The browser asks for this on the bare page from which a journal is copied.
  private expected = [/404.*\/favicon\.ico/];

  watch(context: BrowserContext) {
    const checkUrl = (url: string) => {
      if (LOCAL_URL.test(url) || new URL(url).origin === APP_URL) return;
      this.found.push(`Request to another origin: ${url}`);
    };
    context.on('request', (request) => checkUrl(request.url()));
    // A socket is no request to Playwright.
    const watchSockets = (page: Page) => page.on('websocket', (socket) => checkUrl(socket.url()));
    context.pages().forEach(watchSockets);
    context.on('page', watchSockets);
    context.on('weberror', (event) => this.found.push(`Page error: ${event.error().stack}`));
    // The page's policy stops a request before it is made, and reports that on the console.
    context.on('console', (message) => {
      if (!['error', 'warning'].includes(message.type())) return;
      this.found.push(`Console ${message.type()}: ${message.text()} (${message.location().url})`);
    });
  }

  /** For a test that causes a failure on purpose. */
  allow(pattern: RegExp) {
    this.expected.push(pattern);
  }

  list() {
    return this.found.filter((problem) => !this.expected.some((pattern) => pattern.test(problem)));
  }
}
