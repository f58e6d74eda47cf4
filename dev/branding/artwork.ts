/** A path on Android's 108-unit adaptive icon canvas. Without `strokeWidth` it is filled. */
export interface Shape {
  pathData: string;
  paint: 'white' | 'gradient';
  strokeWidth?: number;
}

export const CANVAS_SIZE = 108;

/** Launchers show this much of the canvas. The rest is for their motion effects. */
export const VISIBLE_SIZE = 72;

export const GRADIENT = {
  start: 18,
  end: 90,
  stops: [
    { offset: 0, colour: '#D4112B' },
    { offset: 0.5, colour: '#9C0018' },
    { offset: 1, colour: '#4A000C' },
  ],
};

const FRAME =
  'M39.5 30H68.5A8 8 0 0 1 76.5 38V70A8 8 0 0 1 68.5 78H39.5A8 8 0 0 1 31.5 70V38A8 8 0 0 1 39.5 30Z';
const BRANCHES = 'M31.5 56.5H76.5M54 56.5V78';
const GATES = 'M31.5 43H42M66 43H76.5M54 50V56.5M43 56.5V63M43 72V78M54 66H61M69 66H76.5';
const HEAD =
  'M47.5 35H60.5L63.5 38V39.5H66.5V46.5H63.5V47.5L59 52H49L44.5 47.5V46.5H41.5V39.5H44.5V38Z';
const VISOR = 'M47.3 40.2L54 41.8L60.7 40.2V43.6L54 46L47.3 43.6Z';
const JOINT = 'M39 67.2A4 4 0 1 0 47 67.2A4 4 0 1 0 39 67.2Z';
const SHIELD = 'M62 61.6H68.2L70 63.4V68.4L65.1 73.4L60.2 68.4V63.4Z';

/** A runner that holds a robot's head, a joint and a shield. It fits the 66-unit safe circle. */
export const MARK: Shape[] = [
  { pathData: FRAME, paint: 'white', strokeWidth: 3.2 },
  { pathData: BRANCHES, paint: 'white', strokeWidth: 2.4 },
  { pathData: GATES, paint: 'white', strokeWidth: 1.3 },
  { pathData: JOINT, paint: 'white', strokeWidth: 2.8 },
  { pathData: HEAD + VISOR + SHIELD, paint: 'white' },
];

export const SQUARE: Shape = { pathData: 'M0 0H108V108H0Z', paint: 'gradient' };

export const TILE: Shape = {
  pathData:
    'M34 18H74A16 16 0 0 1 90 34V74A16 16 0 0 1 74 90H34A16 16 0 0 1 18 74V34A16 16 0 0 1 34 18Z',
  paint: 'gradient',
};
