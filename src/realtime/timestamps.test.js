import { createHeartbeatMonitor } from '@/realtime/heartbeatMonitor';
import { createRunClock } from '@/stimulation/runClock';

const UPTIME_MS = 864_000_000;

beforeEach(() => {
  jest.useFakeTimers();
  jest.advanceTimersByTime(UPTIME_MS);
});

afterEach(() => jest.restoreAllMocks());

it("keeps the device's uptime out of the therapist's sentAt", () => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(0);

  const monitor = createHeartbeatMonitor({});

  jest.advanceTimersByTime(250);

  expect(monitor.createTimestamps().sentAt).toBe(250);
});

it("keeps the device's uptime out of the viewer's clock", () => {
  const clock = createRunClock({ currentTime: 0 });

  jest.advanceTimersByTime(250);

  expect(clock.getTimeMs()).toBe(250);
});
