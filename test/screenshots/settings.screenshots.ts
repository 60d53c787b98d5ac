import { pickFile, readBackupFixture } from '../e2e/backupFiles';
import { buildMedicine, MAYA, SAM } from '../fixtures/records';
import { expect, test } from './fixtures';

test('Settings and its sheets', async ({ app, capture, page }) => {
  await app.open();
  await app.openTab('Settings');
  await capture('settings');

  await app.press(/^Health,/);
  await capture('settings-template');
  await app.press('Done');

  await app.press(/^Snooze length/);
  await capture('settings-snooze');
  await app.press('15 minutes', 'radio');

  await page.getByText(/^Kinday \d/).scrollIntoViewIfNeeded();
  await capture('settings-backup');
});

test('a child’s Settings', async ({ app, capture }) => {
  await app.open({ data: { settings: { activeMemberId: MAYA.id } } });
  await app.openTab('Settings');
  await capture('settings-child');
});

test('blocked reminders', async ({ app, capture }) => {
  await app.open({ reminderStatus: { permission: 'denied' } });
  await app.openTab('Settings');
  await capture('settings-reminders-off');

  await app.updateReminderStatus({
    permission: 'granted',
    hasBlockedChannel: true,
    isExactAlarmDenied: true,
    isBatteryRestricted: true,
  });
  await capture('settings-reminders-blocked');
});

test('the permission prompt', async ({ app, capture }) => {
  await app.open({
    dataset: 'fresh',
    data: { members: [SAM, MAYA], medicines: [buildMedicine()] },
    reminderStatus: { permission: 'undetermined' },
  });
  await capture('reminders-permission-prompt');
});

test('restoring a backup', async ({ app, capture, page }) => {
  await app.open();
  await app.openTab('Settings');

  await pickFile(page, 'Restore from a backup', readBackupFixture().slice(0, 900));
  await expect(page.getByText('Backup file unreadable')).toBeVisible();
  await capture('backup-unreadable');

  await pickFile(page, 'Choose another file', readBackupFixture());
  await expect(page.getByText('Restore this backup?')).toBeVisible();
  await capture('backup-preview');
});

test('checking a large backup', async ({ app, capture, page }) => {
  const backup = JSON.parse(readBackupFixture());
  backup.events = Array.from({ length: 1200 }, (_, index) => ({
    ...backup.events[0],
    id: `event-${index}`,
  }));
  await app.open();
  await app.openTab('Settings');
  // Validation continues from a zero-delay timer, so dropping those holds it after the first chunk.
  const originalTimers = await page.evaluateHandle(() => {
    const { setTimeout } = window;
    Object.assign(window, {
      setTimeout: (handler: () => void, delayMs?: number) =>
        delayMs === 0 ? 0 : setTimeout(handler, delayMs),
    });
    return { setTimeout };
  });

  await pickFile(page, 'Restore from a backup', JSON.stringify(backup));
  await expect(page.getByText('41%')).toBeVisible();
  await originalTimers.evaluate(timers => {
    Object.assign(window, timers);
  });
  await capture('backup-progress');
});
