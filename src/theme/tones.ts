import type { ColorName } from './colors';

/** Pairs of a pastel fill and the text colour that is readable on it. */
export const TONES = {
  neutral: { fill: 'surfaceMuted', text: 'textSecondary' },
  accent: { fill: 'tint', text: 'accentText' },
  success: { fill: 'success', text: 'successText' },
  warning: { fill: 'warning', text: 'warningText' },
  info: { fill: 'info', text: 'infoText' },
} as const satisfies Record<string, { fill: ColorName; text: ColorName }>;

export type Tone = keyof typeof TONES;
