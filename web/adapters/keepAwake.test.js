import { keepAwake } from './keepAwake';

const wakeLock = { release: jest.fn() };
const request = jest.fn();

function setVisibilityState(visibilityState) {
  document.visibilityState = visibilityState;
  document.dispatchEvent(new Event('visibilitychange'));
}

jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllMocks();
  request.mockResolvedValue(wakeLock);
  globalThis.document = new EventTarget();
  globalThis.navigator = { wakeLock: { request } };
});

it('requests the lock again when the tab becomes visible, also after a refusal', () => {
  request.mockRejectedValueOnce(new Error('NotAllowedError'));
  keepAwake.activate();

  setVisibilityState('hidden');
  setVisibilityState('visible');

  expect(request.mock.calls).toEqual([['screen'], ['screen']]);
});

it('releases the lock and does not request it again', async () => {
  const releaseKeepAwake = keepAwake.activate();

  releaseKeepAwake();
  setVisibilityState('visible');
  await jest.runAllTimersAsync();

  expect(wakeLock.release).toHaveBeenCalledTimes(1);
  expect(request).toHaveBeenCalledTimes(1);
});
