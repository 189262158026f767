import { DARK_COLORS, LIGHT_COLORS, TINTS, type ColorName } from '@/ui/tokens/colors';

const MIN_TEXT_CONTRAST = 4.5;

type ColorPair = [foreground: ColorName, background: ColorName];

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]): ColorPair[] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): ColorPair => [foreground, background]),
  );
}

const tints = Object.values(TINTS);
const TEXT_PAIRS: ColorPair[] = [
  ...combineColors(
    ['text', 'textMuted', 'primary', 'info', 'caution', 'error'],
    ['canvas', 'card'],
  ),
  ...combineColors(
    ['text', 'textMuted', 'primary'],
    tints.map(({ background }) => background),
  ),
  ...tints.map(({ foreground, background }): ColorPair => [foreground, background]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'taken'],
  ['text', 'raised'],
];

/** The relative luminance of `#RRGGBB`, as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  function getChannel(offset: number): number {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('black on white has the maximum contrast of 21', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s scheme', (_name, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    const contrast = getContrast(colors[foreground], colors[background]);
    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
