// Writes screenshots/<variant>/<scenario>.png for every scenario.
import { SCENARIOS } from '../dev/scenarios';
import {
  type Device,
  LARGE_FONT_PHONE,
  PHONE,
  RIGHT_TO_LEFT_PHONE,
  SMALL_PHONE,
} from './support/devices';
import { type ColorScheme, openScenario, setColorScheme } from './support/preview';
import { test } from './support/sharedPage';

/** Scripted presses make the browser draw a keyboard focus ring, which a phone does not. */
const NO_FOCUS_RING = '* { outline: none !important; }';

const VARIANTS: { name: string; device: Device; colorSchemes: ColorScheme[] }[] = [
  { name: '390x844', device: PHONE, colorSchemes: ['light', 'dark'] },
  { name: '320x568', device: SMALL_PHONE, colorSchemes: ['light', 'dark'] },
  { name: '320x568-font200', device: LARGE_FONT_PHONE, colorSchemes: ['light'] },
  { name: '390x844-rtl', device: RIGHT_TO_LEFT_PHONE, colorSchemes: ['light'] },
];

for (const { name: variantName, device, colorSchemes } of VARIANTS) {
  for (const name of Object.keys(SCENARIOS)) {
    test(`${variantName} ${name}`, async ({ sharedPage: page }) => {
      await page.emulateMedia({ colorScheme: 'light' });
      await openScenario(page, name, device);
      for (const colorScheme of colorSchemes) {
        await setColorScheme(page, colorScheme);
        await page.screenshot({
          path: `screenshots/${variantName}-${colorScheme}/${name}.png`,
          style: NO_FOCUS_RING,
        });
      }
    });
  }
}
