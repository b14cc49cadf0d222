import { expect, type Page } from '@playwright/test';

import { PHONE, RIGHT_TO_LEFT_PHONE } from './support/devices';
import { test } from './support/flowTest';
import { getBox, getButton, getFigure } from './support/locators';
import { openScenario } from './support/preview';

const SWIPE_DISTANCE = 180;
const LAYOUTS = [
  { direction: 'left-to-right', device: PHONE, offsetX: -SWIPE_DISTANCE },
  { direction: 'right-to-left', device: RIGHT_TO_LEFT_PHONE, offsetX: SWIPE_DISTANCE },
];

/** An entry of 5 pages, in a project with 81 remaining. */
function getEntryRow(page: Page) {
  return getButton(page, /Methods section/);
}

async function dragEntryRow(page: Page, offsetX: number): Promise<void> {
  const { x, y, width, height } = await getBox(getEntryRow(page));
  const [centerX, centerY] = [x + width / 2, y + height / 2];
  await page.mouse.move(centerX, centerY);
  await page.mouse.down();
  await page.mouse.move(centerX + offsetX, centerY, { steps: 12 });
  await page.mouse.up();
}

for (const { direction, device, offsetX } of LAYOUTS) {
  test(`a swipe deletes an entry in a ${direction} layout`, async ({ page }) => {
    await openScenario(page, 'detail-entries', device);

    await dragEntryRow(page, offsetX);

    await expect(getEntryRow(page)).toHaveCount(0);
    await expect(getFigure(page, 'Remaining: 86 pages')).toBeVisible();
  });
}

test('Undo restores a swiped entry and the figures', async ({ page }) => {
  await openScenario(page, 'detail-entries');
  await dragEntryRow(page, -SWIPE_DISTANCE);

  await getButton(page, 'Undo').click();

  await expect(getEntryRow(page)).toBeVisible();
  await expect(getFigure(page, 'Remaining: 81 pages')).toBeVisible();
});
