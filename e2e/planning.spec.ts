import { expect, type Page } from '@playwright/test';

import { test } from './support/flowTest';
import { getButton, getFigure, getToast, getVisibleText } from './support/locators';
import { openScenario } from './support/preview';

/** From an empty preview: 50,000 words over the 30 days from January 11. Ends on Detail. */
async function createNovelProject(page: Page): Promise<void> {
  await page.clock.setFixedTime('2027-01-11T09:00:00Z');
  await page.goto('/');
  await getButton(page, 'Create your first project').click();
  await page.getByLabel('Name', { exact: true }).fill('Novel draft');
  await page.getByLabel('Total', { exact: true }).fill('50,000');
  await page.getByRole('radio', { name: 'words' }).click();
  await getButton(page, /^Deadline:/).click();
  await getButton(page, 'Next month').click();
  await page.getByRole('radio', { name: 'Tuesday, February 9' }).click();
  await getButton(page, 'Save project').click();
  await expect(getToast(page)).toContainText('Project saved');
}

async function logWords(page: Page, amount: string): Promise<void> {
  await getButton(page, /^Custom amount/).click();
  await page.getByLabel('Amount', { exact: true }).fill(amount);
  await getButton(page, 'Save').click();
  await expect(getToast(page)).toContainText(`+${amount} words`);
}

function getRestOfTodayButton(page: Page, amount: string) {
  return getButton(page, `Log the rest of today, ${amount} words, Novel draft`);
}

test('50,000 words over 30 days is 1,667 a day', async ({ page }) => {
  await createNovelProject(page);

  await expect(getFigure(page, 'Daily target: 1,667 a day')).toBeVisible();
});

test('logged progress survives a reload', async ({ page }) => {
  await createNovelProject(page);
  await logWords(page, '1,000');

  await page.reload();

  await expect(getRestOfTodayButton(page, '667')).toBeVisible();
});

test('the next day has a recalculated target', async ({ page }) => {
  await createNovelProject(page);
  await logWords(page, '1,000');

  await page.clock.setFixedTime('2027-01-12T09:00:00Z');
  await page.reload();

  // 49,000 words over 29 days.
  await expect(getRestOfTodayButton(page, '1,690')).toBeVisible();
});

test('one tap brings a project that exceeds its limit by 3 within the limit', async ({ page }) => {
  await openScenario(page, 'detail-cap');
  await expect(getVisibleText(page, 'Exceeds your limit by 3')).toBeVisible();

  await getButton(page, /^Apply/)
    .first()
    .click();

  await expect(getFigure(page, 'Daily target: 10 a day')).toBeVisible();
  await expect(getVisibleText(page, 'Exceeds your limit')).toHaveCount(0);
});
