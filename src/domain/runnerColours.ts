/** The named swatches that the editor offers. A kit file may name any other colour. */
export const RUNNER_COLOURS = [
  'White',
  'Light grey',
  'Grey',
  'Dark grey',
  'Black',
  'Red',
  'Orange',
  'Yellow',
  'Green',
  'Teal',
  'Blue',
  'Navy',
  'Purple',
  'Pink',
  'Brown',
  'Tan',
  'Gold',
  'Silver',
  'Clear',
  'Multi-colour',
] as const;

export type RunnerColour = (typeof RUNNER_COLOURS)[number];
