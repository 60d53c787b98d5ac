import path from 'node:path';

import { expect, test as baseTest } from '../e2e/fixtures';

export { expect };

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');

/** `SCREEN_WIDTH=320 LARGE_TEXT=1` writes `<name>-320-large.png` beside the default screenshots. */
const FILE_NAME_SUFFIX = [
  process.env.SCREEN_WIDTH ? `-${process.env.SCREEN_WIDTH}` : '',
  process.env.LARGE_TEXT ? '-large' : '',
].join('');

export const test = baseTest.extend<{ capture: (name: string) => Promise<void> }>({
  /** Saves the current screen as `<theme>/<name>.png` in both themes, and runs axe on each. */
  capture: async ({ app, page }, provideFixture) => {
    await provideFixture(async name => {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await app.waitUntilSettled();
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, colorScheme, `${name}${FILE_NAME_SUFFIX}.png`),
        });
        await app.expectAccessible(`${colorScheme}/${name}`);
      }
    });
  },
});
