import { loadNotifier } from '../../../test/native/loadNotifier';
import { PLATFORMS } from '../../../test/native/mockNativeModules';
import { NOTIFICATION_BUTTONS } from '../../shared/services/Notifier';

/** Returns, for each button that the system would show, its title and whether it opens the app. */
const listButtons = async (platform, kind, requiresParent) => {
  const { nativeModule, scheduleNotification } = loadNotifier(platform);
  const actions = NOTIFICATION_BUTTONS[kind];
  const { android, ios } = await scheduleNotification({ kind, actions, requiresParent });
  if (platform === 'android') {
    return (android.actions ?? []).map(({ title, pressAction }) => [
      title,
      pressAction.launchActivity === 'default',
    ]);
  }
  const [categories] = nativeModule.setNotificationCategories.mock.lastCall;
  const category = categories.find(({ id }) => id === ios.categoryId);
  return category.actions.map(({ title, foreground }) => [title, foreground]);
};

describe.each(PLATFORMS)('on %s', platform => {
  test('Take, Skip and Snooze work without opening the app', async () => {
    expect(await listButtons(platform, 'dose', false)).toEqual([
      ['Take', false],
      ['Skip', false],
      ['Snooze', false],
    ]);
  });

  test('every button except Snooze opens the app when a parent is required', async () => {
    expect(await listButtons(platform, 'event', true)).toEqual([
      ['Snooze', false],
      ['Mark done', true],
    ]);
  });

  test('Book pickup opens the app', async () => {
    expect(await listButtons(platform, 'lowstock', false)).toEqual([['Book pickup', true]]);
  });

  test('a notice has no buttons', async () => {
    expect(await listButtons(platform, 'notice', false)).toEqual([]);
  });
});
