import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { createSampleBackup } from '../dev/scenarios/sampleBackup';
import { SAMPLE_NOW } from '../dev/scenarios/sampleProjects';
import { test } from './support/flowTest';
import { getButton, getTab, getToast } from './support/locators';

async function restoreBackup(page: Page, text: string): Promise<void> {
  await getTab(page, 'Settings').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Restore from a backup').click();
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
  await getButton(page, 'Restore').click();
  await expect(getToast(page)).toContainText('Backup restored');
}

async function exportBackup(page: Page): Promise<string> {
  await getTab(page, 'Settings').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Export a backup').click();
  return readFile(await (await download).path(), 'utf8');
}

async function deleteAllData(page: Page): Promise<void> {
  await getTab(page, 'Settings').click();
  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Delete everything').click();
  await expect(getToast(page)).toContainText('All data deleted');
}

test.beforeEach(async ({ page }) => {
  await page.clock.setFixedTime(`${SAMPLE_NOW}Z`);
  await page.goto('/');
  await restoreBackup(page, createSampleBackup());
});

test('the app starts empty after deleting all data', async ({ page }) => {
  await deleteAllData(page);

  await page.reload();

  await expect(getButton(page, 'Create your first project')).toBeVisible();
});

test('an exported backup brings back the same data after deleting all', async ({ page }) => {
  const backup = await exportBackup(page);
  await deleteAllData(page);

  await restoreBackup(page, backup);

  await page.reload();
  await expect(getButton(page, /^Thesis draft, focus project/)).toBeVisible();
  expect(await exportBackup(page)).toBe(backup);
});
