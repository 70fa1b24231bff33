import { test as base, expect } from '@playwright/test';

import { App } from './app';

export { expect };
export type { App };
export { expectAccessible, expectNothingClipped, setTextScale } from './audits';

/** Gives each test an `app`, and fails it for anything in `app.problems`. */
export const test = base.extend<{ app: App }>({
  // Playwright reads a fixture's needs from this pattern.
  // eslint-disable-next-line no-empty-pattern
  app: async ({}, runTest, testInfo) => {
    const app = new App();
    await runTest(app);
    try {
      if (testInfo.status !== testInfo.expectedStatus && app.page?.isClosed() === false) {
        await app.page.screenshot({ path: testInfo.outputPath('failure.png') });
      }
    } finally {
      await app.dispose();
    }
    expect(app.problems.list()).toEqual([]);
  },
});
