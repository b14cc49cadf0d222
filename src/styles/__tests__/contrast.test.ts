import { ACCENT_NAMES } from '../../domain/schemas';
import { type ColorName, getPalette, type Palette, RISK_COLORS, TONE_COLORS } from '../palette';

const MIN_CONTRAST = 4.5;

type Rgb = readonly number[];

/** Colours from the bottom layer up. */
type Layers = readonly ColorName[];

interface TextUse {
  texts: readonly ColorName[];
  backgrounds: readonly Layers[];
}

const SCREEN: Layers[] = [['background'], ['background', 'backdropCircle']];
const CARD: Layers[] = SCREEN.map((layers) => [...layers, 'card']);

const TEXT_USES: Record<string, readonly TextUse[]> = {
  screens: [{ texts: ['text', 'secondaryText'], backgrounds: SCREEN }],
  'cards, sheets and bars': [
    {
      texts: ['text', 'secondaryText', 'accent', 'success', 'warning', 'danger'],
      backgrounds: [...CARD, ['surface']],
    },
  ],
  'fields and segmented controls': [
    { texts: ['text', 'secondaryText'], backgrounds: [['input']] },
    { texts: ['text'], backgrounds: [['raised']] },
    { texts: ['placeholder'], backgrounds: [['surface']] },
  ],
  headers: [
    { texts: ['onHeader'], backgrounds: [['headerStart'], ['headerEnd']] },
    { texts: ['text', 'secondaryText', 'success'], backgrounds: [['homeHeaderTop'], ['surface']] },
  ],
  toasts: [
    { texts: ['onInverseSurface', 'inverseAccent'], backgrounds: [['inverseSurface']] },
    { texts: ['onDangerFill'], backgrounds: [['dangerFill']] },
  ],
  'buttons, notices and badges': Object.values({ ...TONE_COLORS, ...RISK_COLORS }).map(
    ({ text, background }) => ({ texts: [text], backgrounds: [[background]] }),
  ),
};

/** Paints `#RRGGBB` or `#RRGGBBAA` colours over one another. */
function compositeColors(colors: readonly string[]): Rgb {
  return colors.reduce<Rgb>(
    (below, color) => {
      const channels = (color.match(/\w\w/g) ?? []).map((digits) => parseInt(digits, 16) / 255);
      const alpha = channels[3] ?? 1;
      return below.map((value, index) => channels[index]! * alpha + value * (1 - alpha));
    },
    [0, 0, 0],
  );
}

/** The relative luminance of WCAG 2. */
function computeLuminance(color: Rgb): number {
  const [red, green, blue] = color.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function computeContrast(text: string, background: readonly string[]): number {
  const luminances = [[...background, text], background].map(compositeColors).map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listLowContrasts(palette: Palette, { texts, backgrounds }: TextUse) {
  return texts
    .flatMap((text) =>
      backgrounds.map((layers) => ({
        pair: `${text} on ${layers.join(' + ')}`,
        contrast: computeContrast(
          palette[text],
          layers.map((name) => palette[name]),
        ),
      })),
    )
    .filter(({ contrast }) => contrast < MIN_CONTRAST);
}

it('computes the contrast of known colours', () => {
  expect(computeContrast('#000000', ['#FFFFFF'])).toBeCloseTo(21);
  expect(computeContrast('#FFFFFF', ['#FFFFFF', '#00000089'])).toBeCloseTo(4.54);
});

describe.each(['light', 'dark'] as const)('in %s mode', (scheme) => {
  describe.each(ACCENT_NAMES)('with the %s accent', (accent) => {
    const palette = getPalette(scheme, accent);

    it.each(Object.entries(TEXT_USES))('text on %s has a contrast of 4.5', (_, uses) => {
      expect(uses.flatMap((use) => listLowContrasts(palette, use))).toEqual([]);
    });
  });
});
