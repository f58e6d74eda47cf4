import { generateSections } from './createKitDefinition';
import type { BuildOutline } from './seedBuild';

const ROBOT_SECTIONS = {
  Body: 'A-1 A-2 A-4x2 B-1 B-3 C-1 C-2x2 D-1 E-1x2',
  Head: 'A-5 A-6 C-3 D-2',
  'Right Arm': 'A-8 A-9x2 B-4 B-5x2',
  'Left Arm': 'A-10 A-9x2 B-4 B-5x2',
  Waist: 'A-11 B-6x2 C-4 D-3x2',
  'Right Leg': 'A-3 A-7x2 A-12 B-2x2 B-14 B-15x4 B-21',
  'Left Leg': 'A-13 A-14x2 A-15 B-7x2 B-16 B-15x4 B-22',
  Backpack: 'B-8x2 B-9 C-5x2 D-4x4',
  Shield: 'B-10 C-6 C-7 D-5',
  'Beam Rifle': 'E-2 E-3 E-4 D-6',
  'Beam Sabers': 'A-16x2 E-5x2',
  Stand: 'E-6 E-7 E-8',
};

const SMALL_SECTIONS = { Head: 'A-1 A-2 B-1', Torso: 'A-3 B-2x2 C-1', Legs: 'A-4x2 C-2x2' };

export const HALCYON: BuildOutline = {
  name: 'Halcyon Mk-II',
  catalogId: 'mg-halcyon-mk-ii',
  grade: 'MG',
  scale: '1/100',
  sections: ROBOT_SECTIONS,
  state: 'in_progress',
  doneSectionCount: 5,
};

export const OTHER_BUILDS: BuildOutline[] = [
  {
    name: 'Vesper Lancer',
    grade: 'RG',
    sections: SMALL_SECTIONS,
    state: 'in_progress',
    doneSectionCount: 1,
    daysSinceActivity: 3,
  },
  {
    name: 'Bastion Prime',
    grade: 'PG',
    scale: '1/60',
    sections: ROBOT_SECTIONS,
    state: 'paused',
    doneSectionCount: 1,
    daysSinceStart: 60,
    daysSinceActivity: 21,
  },
  { name: 'Ironwood Sentinel', sections: ROBOT_SECTIONS },
  { name: 'Halcyon Mk-I', sections: generateSections(148) },
  { name: 'Pocket Halcyon', grade: 'SD', scale: null, sections: SMALL_SECTIONS },
  { name: 'Cinder Warden', grade: 'RG' },
  ...(
    [
      ['Aurora Striker', 'HG', 12, 5],
      ['Gale Runner', 'HG', 40, 31],
      ['Onyx Marshal', 'MG', 95, 38],
      ['Tidal Knight', 'RG', 130, 112],
      ['Pocket Bastion', 'SD', 201, 200],
    ] as const
  ).map(([name, grade, daysSinceStart, daysSinceActivity]): BuildOutline => ({
    name,
    grade,
    sections: SMALL_SECTIONS,
    state: 'completed',
    doneSectionCount: 3,
    daysSinceStart,
    daysSinceActivity,
  })),
];

const LONG_NAME =
  'Halcyon Mk-II Full Armour Orbital Assault Type with Twin Boosters (Clear Colour)';

export const LONG_NAME_BUILD: BuildOutline = {
  name: LONG_NAME,
  grade: 'Other',
  sections: {
    'Right Shoulder Armour with Missile Pods, Sensor Mast and the Folding Antenna Set':
      'A-1 SB9A-99x12 PC1-7x2',
    'Left Shoulder Armour with Missile Pods and Shield Mount': 'A-2 SB9A-99x12 PC1-7x2',
  },
};
