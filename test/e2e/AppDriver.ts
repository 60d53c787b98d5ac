import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import {
  encodeSetupHash,
  LARGE_FONT_SCALE,
  type PhoneSettings,
  type PhoneSetup,
} from '../../dev/phone/phoneSetup';
import type { NotificationAction, ReminderStatus } from '../../src/shared/services/Notifier';

/** A Tuesday. */
export const DEFAULT_LOCAL_TIME = '2027-01-12T09:41';

const START_TIMEOUT_MS = 90_000;

/** These rules describe a web document, and have no counterpart on a phone screen. */
const DOCUMENT_RULES = [
  // A native screen has no landmarks.
  'landmark-one-main',
  'region',
  // Native headings have no levels, and a screen need not have one.
  'page-has-heading-one',
  // A phone scrolls by touch or by screen reader gesture, neither of which needs keyboard focus.
  'scrollable-region-focusable',
];

/** Resolves once the page has had no DOM change and no finite animation for several frames. */
const waitForQuietFrames = async () => {
  const QUIET_FRAME_COUNT = 8;
  const TIMEOUT_MS = 5000;
  let quietFrameCount = 0;
  const observer = new MutationObserver(() => (quietFrameCount = 0));
  observer.observe(document.body, { attributes: true, childList: true, subtree: true });
  const isAnimating = (animation: Animation) =>
    animation.playState === 'running' && animation.effect?.getTiming().iterations !== Infinity;

  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (quietFrameCount < QUIET_FRAME_COUNT && performance.now() < deadlineMs) {
    await new Promise(requestAnimationFrame);
    quietFrameCount = document.getAnimations().some(isAnimating) ? 0 : quietFrameCount + 1;
  }
  observer.disconnect();
};

/** Drives the phone around the app. The app fills the page, so `page.getByRole` reaches it. */
export class AppDriver {
  private page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** Installs and opens the app: by default, the demo family with the clock paused. */
  async open(setup: PhoneSetup = {}) {
    const hash = encodeSetupHash({
      localTime: DEFAULT_LOCAL_TIME,
      timeZone: 'America/New_York',
      fontScale: process.env.LARGE_TEXT ? LARGE_FONT_SCALE : 1,
      ...setup,
    });
    // A navigation that changes only the hash would not load the page again.
    await this.page.goto('about:blank');
    await this.page.goto(`/${hash}`);
    await this.waitUntilStarted();
  }

  /** Restarts the app on the same storage, notifications and clock. */
  async restart() {
    await this.waitUntilSettled();
    await this.page.reload();
    await this.waitUntilStarted();
  }

  /** Waits for queued changes, rendering and animations. */
  async waitUntilSettled() {
    await this.page.evaluate(() => window.phone?.waitUntilIdle());
    await this.page.evaluate(waitForQuietFrames);
  }

  /** A string matches the whole accessible name. */
  async press(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    await this.page.getByRole(role, { name, exact: true }).click();
    await this.waitUntilSettled();
  }

  openTab(name: 'Calendar' | 'Medicines' | 'Family' | 'Settings') {
    return this.press(name, 'tab');
  }

  /** Sets the open picker to `2027-01-14`, `17:30` or `2027-01-14T17:30`, as its mode requires. */
  setWheelPicker(value: string) {
    return this.page.getByTestId('dateTimePicker').fill(value);
  }

  /** Moves the clock, and delivers the reminders that fall due. */
  setLocalTime(localTime: string) {
    return this.page.evaluate(value => window.phone?.setLocalTime(value), localTime);
  }

  advanceToNextReminder() {
    return this.page.evaluate(() => window.phone?.advanceToNextReminder());
  }

  setTimeZone(timeZone: string) {
    return this.page.evaluate(value => window.phone?.setTimeZone(value), timeZone);
  }

  updateReminderStatus(status: Partial<ReminderStatus>) {
    return this.page.evaluate(value => window.phone?.updateReminderStatus(value), status);
  }

  /** For example `{ shouldRejectWrites: true }`. */
  updateSettings(settings: Partial<PhoneSettings>) {
    return this.page.evaluate(value => window.phone?.updateSettings(value), settings);
  }

  /** Corrupts the stored value of `key`, such as `events`, and restarts the app. */
  async corruptStorage(key: string) {
    await this.page.evaluate(value => window.phone?.corruptStorage(value), key);
    await this.restart();
  }

  /** Lists the reminders in the tray (`displayed`), or those still to come (`pending`). */
  async listReminders(state: 'displayed' | 'pending') {
    await this.waitUntilSettled();
    return this.page.evaluate(value => window.phone?.notifier[value] ?? [], state);
  }

  /** Presses a button of the newest reminder in the tray whose title contains `title`. */
  async pressReminder(title: string, actionId: NotificationAction['actionId']) {
    const reminders = await this.listReminders('displayed');
    const localId = reminders.findLast(reminder => reminder.title.includes(title))?.localId;
    if (!localId) {
      throw new Error(`No displayed reminder has a title that contains "${title}"`);
    }
    await this.page.evaluate(press => window.phone?.pressReminder(press.localId, press.actionId), {
      localId,
      actionId,
    });
    await this.waitUntilSettled();
  }

  /** Marks the test as failed for each axe violation on the current screen, and continues. */
  async expectAccessible(stateName = 'the current screen') {
    await this.waitUntilSettled();
    const { violations } = await new AxeBuilder({ page: this.page })
      .options({ resultTypes: ['violations'] })
      .disableRules(DOCUMENT_RULES)
      // The default mode opens a second page for each analysis.
      .setLegacyMode()
      .analyze();
    const descriptions = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`),
    );
    expect.soft(descriptions, `axe violations in ${stateName}`).toEqual([]);
  }

  private async waitUntilStarted() {
    await this.page.waitForFunction(
      () => window.phone && window.phone.store.getState().storageStatus !== 'loading',
      undefined,
      { timeout: START_TIMEOUT_MS },
    );
    await this.waitUntilSettled();
  }
}
