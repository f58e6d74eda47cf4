import type { RunnerColour } from '@/domain/runnerColours';

export interface Swatch {
  fill: string;
  /** Has a contrast of at least 4.5:1 on `fill`. */
  text: string;
}

const withDarkText = (fill: string): Swatch => ({ fill, text: '#111827' });
const withLightText = (fill: string): Swatch => ({ fill, text: '#FFFFFF' });

const SWATCHES: Record<RunnerColour, Swatch> = {
  White: withDarkText('#F8FAFC'),
  'Light grey': withDarkText('#CBD5E1'),
  Grey: withLightText('#64748B'),
  'Dark grey': withLightText('#475569'),
  Black: withLightText('#111827'),
  Red: withLightText('#DC2626'),
  Orange: withDarkText('#FB923C'),
  Yellow: withDarkText('#FACC15'),
  Green: withLightText('#15803D'),
  Teal: withLightText('#0F766E'),
  Blue: withLightText('#2563EB'),
  Navy: withLightText('#1E3A8A'),
  Purple: withLightText('#7C3AED'),
  Pink: withDarkText('#F9A8D4'),
  Brown: withLightText('#7C4A21'),
  Tan: withDarkText('#D9C3A0'),
  Gold: withDarkText('#D4A72C'),
  Silver: withDarkText('#B8C0CC'),
  Clear: withDarkText('#DDF4FA'),
  'Multi-colour': withDarkText('#C4B5FD'),
};

const UNKNOWN_SWATCH = withDarkText('#E2E8F0');

const SWATCHES_BY_NAME = new Map(
  Object.entries(SWATCHES).map(([name, swatch]) => [name.toLowerCase(), swatch]),
);

export function getRunnerSwatch(colour: string | null): Swatch {
  const name = colour?.toLowerCase().replace('gray', 'grey') ?? '';
  return SWATCHES_BY_NAME.get(name) ?? UNKNOWN_SWATCH;
}
