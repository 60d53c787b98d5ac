import { NativeModules } from 'react-native';

import { textSharer } from './textSharer';

const showShareSheet = jest.fn((_options, _onError, onSuccess) => onSuccess(false));
NativeModules.ActionSheetManager = { showShareActionSheetWithOptions: showShareSheet };

test('the share sheet receives the text, with the title as its subject', async () => {
  await textSharer.shareText('Report for Leo', 'Taken: 12');
  expect(showShareSheet.mock.lastCall[0]).toMatchObject({
    message: 'Taken: 12',
    subject: 'Report for Leo',
  });
});

test('cancelling the share sheet resolves', async () => {
  await expect(textSharer.shareText('Report for Leo', 'Taken: 12')).resolves.toBeUndefined();
});
