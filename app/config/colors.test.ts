import { darkColors, lightColors } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'accentText', 'teamBText', 'success', 'danger'].flatMap((text) =>
    ['background', 'surface', 'raised'].map((background) => [text, background]),
  ),
  ['onTeamA', 'teamA'],
  ['onTeamB', 'teamB'],
  ['accentText', 'accentSurface'],
  ['textMuted', 'accentSurface'],
  ['success', 'successSurface'],
  ['danger', 'dangerSurface'],
];

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('gives every text of the %s theme AA contrast', (_, colors) => {
  const weakPairs = TEXT_PAIRS.filter(
    ([text, background]) => getContrast(colors[text], colors[background]) < MIN_TEXT_CONTRAST,
  );

  expect(weakPairs).toEqual([]);
});
