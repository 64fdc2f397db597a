import { PALETTES, TAG_COLOR_PAIRS } from './theme';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast({ fill, text }) {
  const luminances = [fill, text].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const SURFACES = ['screen', 'bar', 'surface', 'card', 'input', 'field', 'selectedRow'];
const FILLS_BY_TEXT_COLOR = {
  text: [...SURFACES, 'chip', 'prominent', 'neutral', 'confirm', 'destructive'],
  secondaryText: [...SURFACES, 'confirm'],
  accentText: [...SURFACES, 'chip', 'neutral', 'confirm', 'destructive'],
  confirmText: [...SURFACES, 'confirm'],
  destructiveText: [...SURFACES, 'destructive'],
  toastText: ['toast'],
  toastAction: ['toast'],
};

test.each(['light', 'dark'])(
  'every text colour of the %s theme has a contrast of 4.5 on its fills',
  (themeName) => {
    const palette = PALETTES[themeName];
    const pairs = Object.entries(FILLS_BY_TEXT_COLOR).flatMap(([text, fills]) =>
      fills.map((fill) => ({ text: palette[text], fill: palette[fill] })),
    );
    expect(
      [...pairs, ...Object.values(TAG_COLOR_PAIRS[themeName])].filter((pair) => getContrast(pair) < 4.5),
    ).toEqual([]);
  },
);
