export interface RunnerPalette {
  frame: string;
  parts: readonly [string, string, string];
}

export interface CoverPalette extends RunnerPalette {
  background: string;
}

export const COVER_PALETTES: readonly [CoverPalette, ...CoverPalette[]] = [
  { background: '#1E3A5F', frame: '#7F9CC0', parts: ['#FFFFFF', '#E02D2D', '#FACC15'] },
  { background: '#DCEBD0', frame: '#9DB28C', parts: ['#8FBC6B', '#374151', '#4D7C0F'] },
  { background: '#D9E8FB', frame: '#9DB4D4', parts: ['#2563EB', '#FFFFFF', '#FACC15'] },
  { background: '#FCE0DC', frame: '#CFA5A0', parts: ['#F69A96', '#B91C1C', '#3F3F46'] },
  { background: '#E8DEFC', frame: '#B2A3D6', parts: ['#7C3AED', '#FACC15', '#FFFFFF'] },
  { background: '#CFEEF0', frame: '#8DB8BC', parts: ['#F97316', '#FFFFFF', '#0E7490'] },
  { background: '#2A2F3A', frame: '#737D90', parts: ['#D4A72C', '#E5E7EB', '#8B5CF6'] },
  { background: '#F6EAD0', frame: '#C5B18A', parts: ['#B45309', '#FFFFFF', '#57534E'] },
];

export const HERO_PALETTE: RunnerPalette = {
  frame: '#D98A96',
  parts: ['#FFFFFF', '#3B74F2', '#FACC15'],
};

export const PART_SHADOW = 'rgba(0, 0, 0, 0.2)';
