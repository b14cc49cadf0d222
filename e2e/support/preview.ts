import { type CDPSession, expect, type Page } from '@playwright/test';

import { type Device, PHONE } from './devices';

export const COLOR_SCHEMES = ['light', 'dark'] as const;
export type ColorScheme = (typeof COLOR_SCHEMES)[number];

/** An emulation override lasts as long as the session that set it. */
const sessions = new WeakMap<Page, CDPSession>();

export async function emulateDevice(page: Page, device: Device): Promise<void> {
  const session = sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  await page.setViewportSize(device.viewport);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: device.safeAreaInsets });
}

/** Keeps a toast on screen however slow the machine is, by dropping timeouts of its length. */
export async function holdToasts(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const TOAST_TIMEOUT_MS = 5_000;
    const { setTimeout } = window;
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delay = 0, ...parameters: unknown[]) =>
        delay >= TOAST_TIMEOUT_MS ? 0 : setTimeout(handler, delay, ...parameters),
    });
  });
}

/** Loads the scenario `name` and waits until its steps have been played. */
export async function openScenario(page: Page, name: string, device = PHONE): Promise<void> {
  await emulateDevice(page, device);
  await page.goto(`/?${new URLSearchParams({ scenario: name, ...device.parameters })}`);
  const status = await page.waitForFunction(() => document.documentElement.dataset.scenarioStatus);
  expect(await status.jsonValue(), `status of scenario ${name}`).toBe('ready');
}

export async function waitForFrames(page: Page, frameCount: number): Promise<void> {
  await page.evaluate(async (count) => {
    for (let index = 0; index < count; index += 1) await new Promise(requestAnimationFrame);
  }, frameCount);
}

/** Changes the system's colour scheme, and waits for the app to render it. */
export async function setColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await waitForFrames(page, 3);
}
