import { pickFile, readBackupFixture } from '../e2e/backupFiles';
import { chooseMember, enterPin } from '../e2e/pinSteps';
import { CREDENTIALS, WRONG_PIN } from '../fixtures/pins';
import { buildEvent, buildMedicine, LEO, MAYA, SAM } from '../fixtures/records';
import { expect, test } from './fixtures';

const LONGEST_NAME = 'Wilhelmina Featherstonehaugh-Montgomerie';

test('onboarding and PIN set-up', async ({ app, capture, page }) => {
  await app.open({ dataset: 'fresh' });
  await capture('onboarding-welcome');
  await app.press('Get started');
  await capture('onboarding-name-error');
  await page.getByLabel('Your name').fill('Sam');
  await app.press(/Protect with a PIN/, 'switch');
  await app.press('Get started');
  await enterPin(app, CREDENTIALS.pin);
  await enterPin(app, WRONG_PIN);
  await capture('pin-mismatch');
  await enterPin(app, CREDENTIALS.pin);
  await enterPin(app, CREDENTIALS.pin.slice(0, 2));
  await capture('pin-confirm');
  await enterPin(app, CREDENTIALS.pin.slice(2));
  await capture('pin-recovery-code');
});

test('onboarding from a backup', async ({ app, capture, page }) => {
  await app.open({ dataset: 'fresh' });
  await pickFile(page, 'Restore from a backup', readBackupFixture());
  await expect(page.getByText('Restore this backup?')).toBeVisible();
  await capture('onboarding-restore');
});

test('a family of one', async ({ app, capture, page }) => {
  await app.open({ dataset: 'fresh', data: { members: [SAM] } });
  await app.openTab('Family');
  await capture('family-one-member');
  await app.press(/^Sam, Parent/);
  await capture('profile-nothing-upcoming');
  await app.press('Doctor’s report');
  await capture('report-empty');
  await app.press('Back');
  await app.press('Edit Sam');
  await page.getByText(/^The only parent/).scrollIntoViewIfNeeded();
  await capture('member-editor-last-parent');
  await app.press('Back');
  await app.press('Back');
  await app.press('Add member');
  await page.getByLabel('Birth year').fill('2031');
  await app.press('Save member');
  await capture('member-editor-errors');
  await page.getByRole('textbox', { name: 'Name' }).fill('Maya');
  await page.getByLabel('Birth year').fill('2016');
  await app.press('Save member');
  await capture('pin-offer');
});

test('members and their profiles', async ({ app, capture, page }) => {
  await app.open();
  await app.openTab('Family');
  await capture('family');
  await app.press(/^Priya, Parent/);
  await app.press('Edit Priya');
  await page.getByRole('button', { name: 'Remove from family' }).scrollIntoViewIfNeeded();
  await capture('member-editor-parent');
  await app.press('Back');
  await app.press('Back');
  await app.press(/^Maya, Child/);
  await capture('profile');
  await page.getByRole('heading', { name: 'Medicines' }).scrollIntoViewIfNeeded();
  await capture('profile-upcoming-doses');
  await app.press('Edit Maya');
  await app.press('Remove from family');
  await capture('member-delete-confirmation');
});

test('the report for the doctor', async ({ app, capture, page }) => {
  await app.open();
  await app.openTab('Family');
  await app.press(/^Maya, Child/);
  await app.press('Doctor’s report');
  await capture('report');
  await app.press('90 days', 'radio');
  await capture('report-90-days');
  await page.getByText('From the doses that').scrollIntoViewIfNeeded();
  await capture('report-as-needed');
  await app.press('Back');
  await app.press('Back');
  await app.press(/^Leo, Child/);
  await app.press('Doctor’s report');
  await app.press('7 days', 'radio');
  await page.getByText('From the doses that').scrollIntoViewIfNeeded();
  await capture('report-7-days');
});

test('the member switcher and the PIN pad', async ({ app, capture, page }) => {
  const pinAttemptsByMemberId = { priya: { failureCount: 3, lockedUntil: null } };
  await app.open({
    data: { settings: { activeMemberId: MAYA.id }, device: { pinAttemptsByMemberId } },
  });
  await app.openTab('Family');
  await app.press(/^Switch member/);
  await capture('member-switcher');
  await app.press('Priya, Parent · needs a PIN');
  await enterPin(app, WRONG_PIN.slice(0, 2));
  await capture('pin-entry');
  await enterPin(app, WRONG_PIN.slice(2));
  await capture('pin-wrong');
  await app.press('Forgot your PIN?');
  await page.getByRole('textbox').fill('ACDE-HJKM');
  await app.press('Continue');
  await capture('pin-forgotten');
  await app.press('Use my PIN instead');
  await enterPin(app, WRONG_PIN);
  await capture('pin-lockout');
  await app.press('Cancel');
  await chooseMember(app, page, 'Leo');
  await app.press(/^Maya, Child/);
  await capture('profile-sibling');
});

test('the longest name', async ({ app, capture }) => {
  const refId = 'cetirizine@2027-01-12T08:00';
  await app.open({
    dataset: 'fresh',
    data: {
      members: [{ ...SAM, name: LONGEST_NAME }, { ...MAYA, name: LONGEST_NAME }, LEO],
      medicines: [buildMedicine({ generatedThrough: '2027-01-11' })],
      events: [buildEvent({ title: 'Orthodontist appointment for the new retainer and X-rays' })],
      settings: { activeMemberId: LEO.id },
      device: {
        hasAskedPermission: true,
        deferredActions: [{ actionId: 'take', refId, pressedAt: '2027-01-12T13:00:00.000Z' }],
      },
    },
  });
  await capture('parent-confirmation');
  await app.press(/^Confirm as/);
  await app.openTab('Family');
  await capture('family-long-names');
  await app.press(new RegExp(`^${LONGEST_NAME}, Child`));
  await capture('profile-long-name');
});
