/** SVG paths of an imaginary city, in kilometres from its centre. */
const EXTENT_KM = 16;
const BLOCK_KM = 0.42;
const BLOCK_COUNT = Math.round(EXTENT_KM / BLOCK_KM);
const BLOCKS_PER_AVENUE = 5;
const INDEXES = Array.from({ length: 2 * BLOCK_COUNT + 1 }, (_, index) => index - BLOCK_COUNT);

/** Bends the street grid, so that it does not look like graph paper. */
function getCorner(column: number, row: number): string {
  const x =
    column * BLOCK_KM +
    0.22 * row * BLOCK_KM +
    0.35 * Math.sin(row / 4.3) +
    0.1 * Math.sin(column * 1.7);
  const y =
    row * BLOCK_KM -
    0.22 * column * BLOCK_KM +
    0.3 * Math.sin(column / 3.7) +
    0.1 * Math.sin(row * 2.3);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function drawStreets(lineIndexes: number[]): string {
  return lineIndexes
    .flatMap((line) => [
      INDEXES.map((row) => getCorner(line, row)),
      INDEXES.map((column) => getCorner(column, line)),
    ])
    .map((corners) => `M${corners.join('L')}`)
    .join('');
}

function drawParks(): string {
  const blocks = INDEXES.flatMap((column) => INDEXES.map((row) => ({ column, row })));
  return blocks
    .filter(
      ({ column, row }) => Math.sin(column * 0.9 + 1) * Math.sin(row * 0.7 + column * 0.23) > 0.8,
    )
    .map(
      ({ column, row }) =>
        `M${getCorner(column, row)}L${getCorner(column + 1, row)}L${getCorner(column + 1, row + 1)}L${getCorner(column, row + 1)}Z`,
    )
    .join('');
}

export const CITY_PATHS = {
  parks: drawParks(),
  streets: drawStreets(INDEXES),
  avenues: drawStreets(INDEXES.filter((index) => index % BLOCKS_PER_AVENUE === 0)),
  river: 'M-18 -1C-12 -2 -9 2 -6 1.4S-2.5 0.6 -0.5 1.3S2.5 3.2 5 2.8S11 5 18 4',
};
