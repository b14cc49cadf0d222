import { expect } from '@playwright/test';

import { SCENARIOS } from '../dev/scenarios';
import { LARGE_FONT_PHONE, RIGHT_TO_LEFT_PHONE } from './support/devices';
import { test } from './support/flowTest';
import { getBox, getTab } from './support/locators';
import { openScenario } from './support/preview';

test('an unknown scenario name lists the known ones', async ({ page }) => {
  await page.goto('/?scenario=unknown');

  await expect(page.getByRole('link')).toContainText(Object.keys(SCENARIOS));
});

test('fontScale=2 doubles body text', async ({ page }) => {
  await openScenario(page, 'home-empty', LARGE_FONT_PHONE);

  await expect(page.getByText('Add a deadline')).toHaveCSS('font-size', '32px');
});

test('direction=rtl mirrors the layout', async ({ page }) => {
  await openScenario(page, 'basic', RIGHT_TO_LEFT_PHONE);

  const firstTab = await getBox(getTab(page, 'Today'));
  const lastTab = await getBox(getTab(page, 'Settings'));
  expect(firstTab.x).toBeGreaterThan(lastTab.x);
});
