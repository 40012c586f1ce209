import { shortenName, type TeamNames } from '../../hooks/scoring/teamNames';

// Proportions of Barlow Condensed SemiBold, relative to the font size.
const AVERAGE_CHARACTER_WIDTH = 0.44;
const LINE_HEIGHT = 1.2;

const FONT_SIZES = { full: 26, compact: 20, min: 15 };

/** Shortens each word that is wider than a line, which a platform would break at any letter. */
function shortenWords(name: string, lineLength: number): string {
  return name
    .split(' ')
    .map((word) => shortenName(word, lineLength))
    .join(' ');
}

/** Fits both names into `width` with one size and line count, which keeps the panels level. */
export function getNameLayout(names: TeamNames, width: number, isCompact: boolean) {
  const getFittingSize = (texts: string[]) =>
    Math.floor(width / (Math.max(...texts.map((text) => text.length)) * AVERAGE_CHARACTER_WIDTH));
  const singleLineSize = getFittingSize([names.A, names.B]);
  const lineCount = isCompact || singleLineSize >= FONT_SIZES.compact ? 1 : 2;

  const maxSize = isCompact || lineCount === 2 ? FONT_SIZES.compact : FONT_SIZES.full;
  const fittingSize =
    lineCount === 1 ? singleLineSize : getFittingSize(`${names.A} ${names.B}`.split(' '));
  const fontSize = Math.max(FONT_SIZES.min, Math.min(maxSize, fittingSize));
  const lineLength = Math.floor(width / (fontSize * AVERAGE_CHARACTER_WIDTH));
  return {
    fontSize,
    lineCount,
    height: lineCount * Math.ceil(fontSize * LINE_HEIGHT),
    texts:
      lineCount === 1
        ? names
        : { A: shortenWords(names.A, lineLength), B: shortenWords(names.B, lineLength) },
  };
}
