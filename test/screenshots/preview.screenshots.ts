import { test } from './fixtures';

test('the demo family', async ({ app, capture }) => {
  await app.open();
  await capture('preview-demo');
});
