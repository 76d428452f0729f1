import { acceptConfirmation, requestConfirmation } from '@/confirm/requestConfirmation';

it('declines a request that a newer one replaces', async () => {
  const requests = ['First', 'Second'].map((title) => requestConfirmation({ title, confirmLabel: 'OK' }));

  acceptConfirmation();

  expect(await Promise.all(requests)).toEqual([false, true]);
});
