import { expect } from '@playwright/test';

import { getBeeps, waitForAudioClock, waitForBeeps } from '../../support/audioRecorder';
import { waitForRoundTrip } from './socketRecorder';

// Four beeps at speed 15.
const SILENCE_DURATION_MS = 600;

// The screen can be ahead of the audio clock by one output buffer. Shorter than the interval between two beeps.
const AUDIO_CLOCK_TOLERANCE_MS = 100;

/** Asserts that the client hears two more passes, with alternating sides. */
export async function expectNewBeeps(client) {
  const beeps = await waitForBeeps(client, (await getBeeps(client)).length + 4);

  expect(beeps.at(-1).side).not.toBe(beeps.at(-2).side);
}

async function expectNoBeepSince(client, audioTimeMs) {
  const beeps = await getBeeps(client);

  expect(beeps.filter(({ onsetMs }) => onsetMs > audioTimeMs + AUDIO_CLOCK_TOLERANCE_MS)).toEqual([]);
}

/** Asserts that no beep has started since `audioTimeMs`, and that none is about to. */
export async function expectSilenceSince(client, audioTimeMs) {
  await waitForAudioClock(client, SILENCE_DURATION_MS);
  await expectNoBeepSince(client, audioTimeMs);
}

/** Asserts that the viewer closes its AudioContext, with no beep since `audioTimeMs`. */
export async function expectSilenceUntilAudioCloses(client, audioTimeMs) {
  await expect.poll(() => client.evaluate(() => window.recordedAudioContext.state)).toBe('closed');
  await expectNoBeepSince(client, audioTimeMs);
}

/** The first round trip drains both backlogs. The second follows any command that the first one caused. */
export async function expectSilenceAfterRoundTrips({ therapist, client }, audioTimeMs) {
  await waitForRoundTrip(therapist);
  await waitForRoundTrip(therapist);
  await expectSilenceSince(client, audioTimeMs);
}
