import { expect, type Page } from '@playwright/test';

import { test } from './support/flowTest';
import { getButton, getToast } from './support/locators';
import { openScenario, waitForFrames } from './support/preview';

/**
 * Runs in the page. The returned set collects each CSS animation and transition, and each property
 * that a script moves through intermediate values.
 */
function recordAnimations(): Set<string> {
  // A jump has two values, and a third if it is undone.
  const MAX_JUMP_VALUE_COUNT = 3;
  const animations = new Set<string>();
  const valuesByElement = new Map<Element, Set<string>>();

  document.addEventListener('animationstart', (event) => animations.add(event.animationName));
  document.addEventListener('transitionrun', (event) => animations.add(event.propertyName));

  function recordValue(element: HTMLElement): void {
    const { transform, opacity } = element.style;
    const value = [transform, opacity, element.getAttribute('stroke-dashoffset')].join();
    const values = (valuesByElement.get(element) ?? new Set<string>()).add(value);
    valuesByElement.set(element, values);
    if (values.size > MAX_JUMP_VALUE_COUNT) animations.add(`script on <${element.localName}>`);
  }

  new MutationObserver((mutations) =>
    mutations.forEach(({ target }) => recordValue(target as HTMLElement)),
  ).observe(document.body, { subtree: true, attributeFilter: ['style', 'stroke-dashoffset'] });
  return animations;
}

/** Meets today's target, opens a screen and a sheet, and completes the project. */
async function listAnimationsOfSession(page: Page): Promise<string[]> {
  await openScenario(page, 'basic');
  const animations = await page.evaluateHandle(recordAnimations);

  await getButton(page, /^Log the rest of today/).click();
  await expect(getToast(page)).toContainText('Today is covered');
  await getButton(page, /^Essay, focus project/).click();
  await getButton(page, /^Custom amount/).click();
  await page.getByLabel('Amount', { exact: true }).fill('40');
  await getButton(page, 'Save').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Mark complete' }).click();
  await expect(page.getByRole('heading', { name: 'Completed' })).toBeVisible();
  await waitForFrames(page, 10);

  return animations.evaluate((names) => [...names]);
}

test('nothing animates under reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });

  expect(await listAnimationsOfSession(page)).toEqual([]);
});

test('the same session animates without that setting', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });

  expect(await listAnimationsOfSession(page)).not.toEqual([]);
});
