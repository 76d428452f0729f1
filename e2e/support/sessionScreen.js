import { expect } from '@playwright/test';

/** Locators and steps that the in-person screen and the online panel share. */
export function getSessionScreen(page) {
  const getButton = (name) => page.getByRole('button', { name, exact: true });

  return {
    // The chip's icon is text too, but no letter.
    status: page.getByTestId('session-status').getByText(/\p{L}/u),
    message: page.getByTestId('run-message'),
    setCount: page.getByTestId('set-count'),
    setTime: page.getByTestId('set-time'),
    sessionTime: page.getByTestId('session-time'),
    startButton: getButton('Start'),
    stopButton: getButton('Stop'),
    resumeButton: getButton('Resume'),

    async setSpeed(speed) {
      const slider = page.getByRole('slider', { name: 'Speed' });
      const stepCount = speed - Number(await slider.getAttribute('aria-valuenow'));

      for (let index = 0; index < Math.abs(stepCount); index += 1) {
        await slider.press(stepCount > 0 ? 'ArrowUp' : 'ArrowDown');
      }

      await expect(slider).toHaveAttribute('aria-valuenow', String(speed));
    },

    async enableAutoSet(setCount) {
      await page.getByRole('switch', { name: 'Auto Set' }).click();
      await page.getByRole('button', { name: /^Number of sets/ }).click();
      await page.getByRole('combobox', { name: 'Number of sets' }).selectOption(`${setCount} sets`);
      await getButton('Done').click();
    },

    async endSession() {
      await getButton('End session').click();
      await page.getByRole('dialog').getByRole('button', { name: 'End session' }).click();
    },
  };
}

/** From Home, opens an in-person session and returns its locators. */
export async function openInPersonSession(page) {
  await page.getByRole('button', { name: /^In person/ }).click();

  return getSessionScreen(page);
}
