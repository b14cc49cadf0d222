import { expect, type Locator, type Page } from '@playwright/test';

import { PHONE, SMALL_PHONE } from './support/devices';
import { test } from './support/flowTest';
import { type Box, getBox, getButton, getToast } from './support/locators';
import { openScenario } from './support/preview';

const SCROLL_ALIGNMENTS = ['start', 'center', 'end'] as const;

function areOverlapping(first: Box, second: Box): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** The first project, and the first of the list below it. Both are behind plan. */
const CARDS = [
  { scenario: 'home', projectName: 'Thesis draft' },
  { scenario: 'home', projectName: 'Calculus problem set' },
  { scenario: 'detail', projectName: 'Thesis draft' },
];

function getQuickButton(page: Page, label: '+1' | '+5', projectName: string): Locator {
  return getButton(page, new RegExp(`^\\${label} .*${projectName}$`));
}

/** Clicks `button` and waits until the screen shows the new amounts. */
async function logAmount(page: Page, button: Locator): Promise<void> {
  const previousText = await page.locator('body').innerText();
  await button.click();
  await expect.poll(() => page.locator('body').innerText()).not.toBe(previousText);
}

for (const device of [PHONE, SMALL_PHONE]) {
  test.describe(`${device.viewport.width} pt wide`, () => {
    for (const { scenario, projectName } of CARDS) {
      test(`a toast never covers the pressed +1 of ${projectName} on ${scenario}`, async ({
        page,
      }) => {
        const button = getQuickButton(page, '+1', projectName);

        for (const block of SCROLL_ALIGNMENTS) {
          await openScenario(page, scenario, device);
          await button.evaluate((element, options) => element.scrollIntoView(options), { block });
          await logAmount(page, button);

          const isCovered = areOverlapping(await getBox(getToast(page)), await getBox(button));
          expect(isCovered, `covered when scrolled to the ${block}`).toBe(false);
        }
      });

      test(`the quick buttons of ${projectName} on ${scenario} stay still between taps`, async ({
        page,
      }) => {
        await openScenario(page, scenario, device);
        const button = getQuickButton(page, '+5', projectName);
        await button.evaluate((element) => element.scrollIntoView({ block: 'center' }));
        const buttons = [
          getQuickButton(page, '+1', projectName),
          button,
          getButton(page, `Custom amount, ${projectName}`),
        ];
        const initialBoxes = await Promise.all(buttons.map(getBox));

        // Enough to meet today's target and then to clear the risk.
        for (let tapCount = 1; tapCount <= 6; tapCount += 1) {
          await logAmount(page, button);
          expect(await Promise.all(buttons.map(getBox)), `tap ${tapCount}`).toEqual(initialBoxes);
        }
      });
    }

    test('the last row scrolls clear of the add button', async ({ page }) => {
      await openScenario(page, 'home', device);
      const lastButton = getButton(page, 'Custom amount, Spanish vocabulary');
      const addButtonBox = await getBox(getButton(page, 'New project'));
      await page.mouse.move(device.viewport.width / 2, device.viewport.height / 2);

      await expect(async () => {
        await page.mouse.wheel(0, device.viewport.height);
        expect(await lastButton.count()).toBe(1);
        const { y, height } = await getBox(lastButton);
        expect(y + height).toBeLessThanOrEqual(addButtonBox.y);
      }).toPass({ timeout: 15_000 });
    });
  });
}
