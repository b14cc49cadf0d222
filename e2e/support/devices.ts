export interface Device {
  viewport: { width: number; height: number };
  safeAreaInsets: { top: number; bottom: number };
  /** The preview's URL parameters. */
  parameters?: { fontScale?: string; direction?: 'rtl' };
}

export const PHONE: Device = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};

export const SMALL_PHONE: Device = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
};

export const LARGE_FONT_PHONE: Device = { ...SMALL_PHONE, parameters: { fontScale: '2' } };
export const RIGHT_TO_LEFT_PHONE: Device = { ...PHONE, parameters: { direction: 'rtl' } };
export const SMALL_RIGHT_TO_LEFT_PHONE: Device = {
  ...SMALL_PHONE,
  parameters: { direction: 'rtl' },
};
