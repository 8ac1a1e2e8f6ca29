import { colors, tintColor } from '../../src/theme';

const MIN_CONTRAST = 4.5;
const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'accent',
  'gain',
  'loss',
  'caution',
  'crypto',
  'stock',
  'custom',
];

/** Returns red, green, blue and alpha, each from 0 to 1. */
function parseChannels(hexColor) {
  return hexColor
    .padEnd(9, 'f')
    .match(/\w\w/g)
    .map(byte => parseInt(byte, 16) / 255);
}

/** Returns the WCAG relative luminance of `hexColor` drawn over `hexBackdrop`. */
function getLuminance(hexColor, hexBackdrop = hexColor) {
  const [channels, backdrop] = [hexColor, hexBackdrop].map(parseChannels);
  const alpha = channels[3];
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = channels[index] * alpha + backdrop[index] * (1 - alpha);
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(hexText, hexFill, hexBackdrop) {
  const luminances = [getLuminance(hexText), getLuminance(hexFill, hexBackdrop)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('black on white has the contrast of 21 that WCAG defines', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test.each(['background', 'surface', 'surfaceInset', 'surfaceSunken'])(
  'every text colour is legible on %s',
  fill => {
    const illegible = TEXT_COLORS.filter(
      name => getContrast(colors[name], colors[fill]) < MIN_CONTRAST,
    );

    expect(illegible).toEqual([]);
  },
);

test.each(['background', 'surface'])(
  'every text colour is legible on its own tint over %s',
  backdrop => {
    const illegible = TEXT_COLORS.filter(
      name => getContrast(colors[name], tintColor(name), colors[backdrop]) < MIN_CONTRAST,
    );

    expect(illegible).toEqual([]);
  },
);

test.each(['accent', 'loss'])('a button label is legible on %s', fill => {
  expect(getContrast(colors.onAccent, colors[fill])).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
