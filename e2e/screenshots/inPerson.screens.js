import { callAdapter } from '../support/previewFakes';
import { expect, suspendAudio, test } from './support/sessionFixtures';

test('In person: an Auto Set run', async ({ openTherapist, t }) => {
  const therapist = await openTherapist();
  const { page } = therapist;

  await therapist.openMode('account:home.inPerson');
  await therapist.captureText('in-person-first-session', 'session:doNotDisturb.message');
  await therapist.pressButton('session:doNotDisturb.dismiss');
  await therapist.captureText('in-person-idle', 'session:messages.ready');

  await therapist.pressButton('session:soundCheck.title');
  await therapist.captureText('in-person-sound-check', 'session:soundCheck.description');
  await therapist.pressButton('common:close');

  await therapist.getControl('switch', 'session:controls.autoSet').click();
  await page.getByRole('button', { name: t('session:controls.autoSetCount') }).click();
  await page.getByRole('combobox').selectOption('2');
  await therapist.captureText('in-person-count-picker', 'session:controls.autoSetDescription');
  await therapist.pressButton('common:done');

  await therapist.pressButton('session:saveAsPreset');
  await page.getByRole('textbox').first().fill('AB');
  await therapist.pressButton('common:save');
  await therapist.getControl('heading', 'presets:title').waitFor();
  await therapist.pressButton('common:back');
  await therapist.pressButton('presets:picker.chip');
  await therapist.captureText('in-person-preset-picker', 'presets:picker.title');
  await page.getByRole('dialog').getByRole('button', { name: /^AB/ }).click();

  await therapist.scrollToTop();
  await therapist.pressButton('session:run.start');
  await expect(page.getByTestId('set-time')).toHaveText(/0:(09|[1-3]\d)/);
  await therapist.captureRun('in-person-running', 'session:messages.playingAutoSet', { set: 1, total: 2 });
  await therapist.increaseSpeed(7);
  await therapist.captureRun('in-person-inter-set-delay', 'session:messages.interSetDelay');
  await therapist.captureText('in-person-finished', 'session:messages.autoSetFinished');

  await therapist.pressButton('session:end.confirm');
  await therapist.captureText('in-person-end-confirmation', 'session:end.title');
});

test('In person: audio faults move no control', async ({ openTherapist, t }) => {
  const therapist = await openTherapist();
  const { page } = therapist;
  const lastSwitch = therapist.getControl('switch', 'session:controls.passLimit');

  await therapist.openMode('account:home.inPerson');
  await therapist.pressButton('session:doNotDisturb.dismiss');
  await lastSwitch.click();
  await page.getByRole('button', { name: t('session:controls.passLimitCount') }).click();
  await page.getByRole('combobox').selectOption('120');
  await therapist.pressButton('common:done');
  await therapist.captureText('in-person-pass-limit', 'session:passCount', { count: 120 });
  await lastSwitch.hover();

  const expectedBounds = await lastSwitch.boundingBox();

  async function captureFault(name, key) {
    await therapist.captureRun(name, key);
    expect.soft(await lastSwitch.boundingBox(), `controls in ${name}`).toEqual(expectedBounds);
  }

  await therapist.pressButton('session:run.start');
  await callAdapter(page, 'audioRoute', 'setRoute', { outputType: 'speaker' });
  await captureFault('in-person-paused-headphones', 'session:messages.pausedByHeadphones');
  await therapist.pressButton('session:run.resume');
  await captureFault('in-person-no-headphones', 'session:messages.noHeadphones');
  await callAdapter(page, 'audioRoute', 'setRoute', { outputType: 'bluetooth', isMono: true });
  await captureFault('in-person-mono', 'session:messages.mono');
  await callAdapter(page, 'audioSession', 'interrupt');
  await captureFault('in-person-paused-call', 'session:messages.pausedByInterruption');
  await therapist.pressButton('session:run.resume');
  await suspendAudio(page);
  await captureFault('in-person-audio-failure', 'session:messages.audioFailure');
});
