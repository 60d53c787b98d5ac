import { storageStatusChanged } from '../../src/features/persistence/storageStatusSlice';
import { test } from './fixtures';

test('the launch screen', async ({ app, capture, page }) => {
  await app.open();
  await page.evaluate(
    action => window.phone?.store.dispatch(action),
    storageStatusChanged('loading'),
  );
  await capture('launch');
});

test('unreadable storage', async ({ app, capture }) => {
  await app.open({ shouldRejectReads: true });
  await capture('recovery-unreadable');

  await app.press('Retry');
  await capture('recovery-retry-failed');
});

test('data from a newer version', async ({ app, capture }) => {
  await app.open({ storageEntries: { index: '{"formatVersion":999}' } });
  await capture('recovery-newer-version');
});

test('lost members', async ({ app, capture }) => {
  await app.open({ storageEntries: { members: '[{' } });
  await capture('recovery-lost-members');

  await app.press('Enter the names again');
  await capture('recovery-recreate-members');
});

test('corrupt events and doses', async ({ app, capture }) => {
  await app.open({ storageEntries: { events: '[{', 'doseLogs/2027-01': '[{' } });
  await capture('recovery-notice');
});
