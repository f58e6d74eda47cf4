/** Outlines as relative path commands that start at the centre of a cell. */
const SHAPES = [
  'm-2-11l9 5l-2 13l-8 5l-5-13z',
  'm-11 7l4-12l9-3l9 15z',
  'm-8-10h16v6h-4v8h4v6h-16v-6h4v-8h-4z',
  'm-9 0a9 9 0 1 0 18 0a9 9 0 1 0-18 0zm5 0a4 4 0 1 1 8 0a4 4 0 1 1-8 0z',
  'm-10-8h17l4 8l-6 9h-12z',
  'm0 1l-12-10l5 14l7 5l7-5l5-14z',
  'm-8-3a8 7 0 0 1 16 0v9l-3 3h-10l-3-3z',
];

const CELL_CENTERS = [-32, 0, 32].flatMap(y => [-32, 0, 32].map(x => `M${x} ${y}`));

export const RUNNER_GRID_PATH = 'M-16-48v96M16-48v96M-48-16h96M-48 16h96';
export const RUNNER_GATE_PATH = CELL_CENTERS.map(center => `${center}m0-6v-10m-6 16h-10`).join('');

const HASH_MODULUS = 2_147_483_647;

/** A polynomial hash, so that the same text gives the same drawing on every device. */
export function hashText(text: string): number {
  let hash = 7;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * 48_271 + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash;
}

/** Returns the nine parts of a runner, merged into one path for each of three colours. */
export function getPartPaths(seed: string): string[] {
  const hash = hashText(seed);
  // The number of shapes is prime, so every stride visits all of them.
  const stride = 1 + (Math.floor(hash / SHAPES.length) % (SHAPES.length - 1));
  const outlines = CELL_CENTERS.map(
    (center, cellIndex) => `${center}${SHAPES[(hash + cellIndex * stride) % SHAPES.length]}`,
  );
  const getColorIndex = (cellIndex: number): number => (cellIndex + Math.floor(cellIndex / 3)) % 3;
  return [0, 1, 2].map(colorIndex =>
    outlines.filter((_outline, cellIndex) => getColorIndex(cellIndex) === colorIndex).join(''),
  );
}
