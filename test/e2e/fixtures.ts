import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from './AppDriver';

export { expect };

/** Every test fails on a console warning, a console error or an uncaught exception. */
export const test = baseTest.extend<{ app: AppDriver }>({
  page: async ({ page }, provideFixture) => {
    const problems = new Set<string>();
    page.on('console', message => {
      if (['warning', 'error'].includes(message.type())) {
        problems.add(message.text());
      }
    });
    page.on('pageerror', error => problems.add(error.stack ?? error.message));
    await provideFixture(page);
    expect([...problems], 'console warnings and errors').toEqual([]);
  },

  /** Also runs axe on the screen where a journey ends. */
  app: async ({ page }, provideFixture, testInfo) => {
    const app = new AppDriver(page);
    await provideFixture(app);
    if (testInfo.project.name === 'e2e' && testInfo.status === 'passed') {
      await app.expectAccessible();
    }
  },
});
