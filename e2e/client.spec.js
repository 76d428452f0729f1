import { expectNoAxeViolations } from './support/accessibility';
import { signIn } from './support/account';
import { getBeeps, getOnsetIntervalsMs, waitForBeeps } from './support/audioRecorder';
import { expect, test } from './support/fixtures';
import { createOnlineSession, joinAsClient, submitJoinCredentials } from './support/onlineSession';
import { getSessionScreen } from './support/sessionScreen';
import { getStimulusPositions, startStimulusRecording } from './support/stimulusRecorder';
import { tapButtons } from './support/taps';

async function openJoinScreen(openApp) {
  const therapistPage = await openApp();
  const clientPage = await openApp();

  await signIn(therapistPage);
  await clientPage.getByRole('button', { name: 'I’m a client' }).click();

  return { therapistPage, clientPage, joinDetails: await createOnlineSession(therapistPage) };
}

async function selectLook(clientPage, optionNames) {
  await clientPage.getByRole('button', { name: 'Look settings' }).click();

  for (const name of optionNames) {
    await clientPage.getByRole('radio', { name, exact: true }).click();
  }

  await clientPage.getByRole('button', { name: 'Done' }).click();
}

function findNearestPosition(positions, beep) {
  const getDistanceMs = ({ pageTimeMs }) => Math.abs(pageTimeMs - beep.pageTimeMs);

  return positions.toSorted((first, second) => getDistanceMs(first) - getDistanceMs(second))[0];
}

test('acceptance check 9: a new look changes neither the settings nor the rhythm', async ({ openApp }) => {
  const { therapistPage, clientPage, joinDetails } = await openJoinScreen(openApp);
  const canvas = clientPage.getByTestId('viewer-canvas');
  const stimulus = clientPage.getByTestId('stimulus');

  await joinAsClient(clientPage, joinDetails);
  await selectLook(clientPage, ['Circle', 'Light', 'S']);
  await expect(canvas).toHaveCSS('background-color', 'rgb(246, 244, 239)');
  await expect(stimulus).toHaveCSS('width', '40px');
  await getSessionScreen(therapistPage).startButton.click();
  await waitForBeeps(clientPage, 1);
  // The Viewer's theme is the look's background. site.spec.js checks the dark one.
  await expectNoAxeViolations(clientPage);

  await selectLook(clientPage, ['Orb', 'Dark', 'L']);

  await expect(canvas).toHaveCSS('background-color', 'rgb(11, 17, 19)');
  await expect(stimulus.locator('svg')).toHaveCSS('width', '160px');
  await expect(therapistPage.getByRole('slider', { name: 'Speed' })).toHaveAttribute('aria-valuenow', '8');
  await expect(therapistPage.getByRole('slider', { name: 'Volume' })).toHaveAttribute('aria-valuenow', '6');
  await expect(therapistPage.getByRole('radio', { name: 'Mid' })).toBeChecked();

  const beeps = await waitForBeeps(clientPage, (await getBeeps(clientPage)).length + 2);
  const intervalsMs = getOnsetIntervalsMs(beeps);

  expect(new Set(intervalsMs)).toEqual(new Set([675]));

  await test.step('from a join link, the returning client reaches the Viewer in 1 tap', async () => {
    await clientPage.goto(`/join${new URL(joinDetails.joinUrl).hash}`);
    await tapButtons(clientPage, ['Join']);
    await expect(clientPage.getByRole('button', { name: 'Look settings' })).toBeVisible();
  });
});

test('acceptance check 11: five wrong passwords lock joining for 10 minutes', async ({ openApp, openSite }) => {
  const { therapistPage, clientPage, joinDetails } = await openJoinScreen(openApp);

  for (const expectedStatus of [401, 401, 401, 401, 429]) {
    const response = clientPage.waitForResponse('**/sessions/join');

    await submitJoinCredentials(clientPage, { ...joinDetails, password: 'wrong' });
    expect((await response).status()).toBe(expectedStatus);
  }

  await expect(clientPage.getByRole('timer')).toHaveText(/^You can try again in (10:00|9:\d\d)$/);
  await expect(clientPage.getByRole('button', { name: 'Join', exact: true })).toBeDisabled();
  await expect(therapistPage.getByText(/^Joining is locked for 10 more minutes/)).toBeVisible();
  await expectNoAxeViolations(clientPage);

  const sitePage = await openSite({ path: '/join' });

  await submitJoinCredentials(sitePage, joinDetails);
  await expect(sitePage.getByRole('timer')).toBeVisible();
});

test('Arabic mirrors the Viewer during a session, but not the stimulus', async ({ openApp }) => {
  const { therapistPage, clientPage, joinDetails } = await openJoinScreen(openApp);

  await submitJoinCredentials(clientPage, joinDetails);
  await clientPage.getByRole('button', { name: 'Language English' }).click();
  await clientPage.getByRole('radio', { name: 'العربية' }).click();
  await startStimulusRecording(clientPage);
  await getSessionScreen(therapistPage).setSpeed(1);
  await getSessionScreen(therapistPage).startButton.click();

  const [, rightBeep, leftBeep] = await waitForBeeps(clientPage, 3);
  const positions = await getStimulusPositions(clientPage);
  const statusBounds = await clientPage.getByTestId('viewer-canvas').getByRole('status').boundingBox();

  expect(statusBounds.x).toBeGreaterThan(195);
  expect([leftBeep.side, rightBeep.side]).toEqual(['left', 'right']);
  // At the edges, the center of the stimulus is at 0.16 and 0.84.
  expect(findNearestPosition(positions, leftBeep).relativeX).toBeLessThan(0.25);
  expect(findNearestPosition(positions, rightBeep).relativeX).toBeGreaterThan(0.75);
});
