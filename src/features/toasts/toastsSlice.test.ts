import { TestPhone } from '../../../test/fixtures/TestPhone';
import { showToast } from './showToast';
import { toastShown } from './toastsSlice';

test('a repeated message replaces the earlier toast', async () => {
  const phone = new TestPhone();

  await phone.run(showToast('Saved'));
  await phone.run(showToast('Saved'));

  expect(phone.state.toasts).toHaveLength(1);
});

test('a repeated message leaves an earlier toast that offers Undo', async () => {
  const phone = new TestPhone();
  const undo = { doseId: 'dose', previousState: 'pending', expiresAtMs: 1 } as const;
  phone.store.dispatch(
    toastShown({ id: 'first', message: 'Saved', tone: 'success', expiresAtMs: 1, undo }),
  );

  await phone.run(showToast('Saved'));

  expect(phone.state.toasts).toHaveLength(2);
});
