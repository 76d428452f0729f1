import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function runAxe(axeBuilder) {
  // No page has a cross-origin frame, so axe need not open a second page to merge the results.
  const { violations } = await axeBuilder.setLegacyMode().analyze();

  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // The media query's change event fires before the next animation frame, and React renders it synchronously.
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

/** Returns the WCAG 2.2 AA violations of the page in its current theme. */
export function findAxeViolations(page) {
  return runAxe(new AxeBuilder({ page }).withTags(WCAG_22_AA_TAGS));
}

/** Checks a page in the light theme against WCAG 2.2 AA, and then its contrast in the dark theme. */
export async function expectNoAxeViolations(page) {
  expect(await findAxeViolations(page), 'light theme').toEqual([]);
  await setColorScheme(page, 'dark');
  expect(
    await runAxe(new AxeBuilder({ page }).withRules(['color-contrast', 'link-in-text-block'])),
    'dark theme',
  ).toEqual([]);
  await setColorScheme(page, 'light');
}
