import { expect } from '@playwright/test';

/** Taps each button once, in order. It fails for a button that a user would have to scroll to. */
export async function tapButtons(page, names) {
  for (const name of names) {
    const button = page.getByRole('button', { name, exact: true });

    await expect(button).toBeInViewport();
    await button.click();
  }
}
