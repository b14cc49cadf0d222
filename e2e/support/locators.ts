import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getTab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name });
}

/** Text on the top screen. The screens beneath it stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

/** One of Detail's figures, such as `Remaining: 81 pages`. */
export function getFigure(page: Page, name: string): Locator {
  return page.getByRole('group', { name, exact: true });
}

/** The toast's whole bar, with its icon and action. */
export function getToast(page: Page): Locator {
  return page.getByRole('alert').locator('..');
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export async function getBox(locator: Locator): Promise<Box> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box.`);
  return box;
}
