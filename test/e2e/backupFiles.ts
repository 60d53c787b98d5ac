import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

export const readBackupFixture = () =>
  readFileSync(path.join(__dirname, '../fixtures/formats/backup-v1.json'), 'utf8');

/** Presses the button that opens the file picker, and chooses a file that holds `text`. */
export const pickFile = async (page: Page, buttonName: string, text: string) => {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
};
