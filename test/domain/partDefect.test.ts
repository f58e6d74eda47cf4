import { formatReplacementRequest, groupDefects } from '@/domain/partDefect';
import { createPartIndex } from '@/domain/partIndex';

import { createKitDefinition } from '../../dev/sampleData/createKitDefinition';

const kit = createKitDefinition({
  sections: { Head: 'PC-6 A-10', Torso: 'A-2 A-10' },
  runners: [
    { id: 'PC', code: 'PC', printedCode: 'PC-002', colour: 'Grey' },
    { id: 'A', code: 'A', printedCode: null, colour: null },
  ],
});

test('a replacement request lists parts by runner and number, with printed codes', () => {
  const groups = groupDefects(createPartIndex(kit), {
    'PC-6': { kind: 'missing', note: '' },
    'A-10': { kind: 'broken', note: 'Peg snapped' },
    'A-2': { kind: 'missing', note: '' },
  });

  expect(formatReplacementRequest(kit, groups).split('\n')).toEqual([
    'Replacement parts for Example Robot (HG, 1/144)',
    '',
    'Runner A',
    'A-2 – Missing',
    'A-10 – Broken: Peg snapped',
    '',
    'Runner PC (marked PC-002, Grey)',
    'PC-6 – Missing',
  ]);
});

test('a replacement request names no grade or scale that the kit lacks', () => {
  const text = formatReplacementRequest({ name: 'Walker', grade: 'Other', scale: null }, []);

  expect(text).toBe('Replacement parts for Walker');
});
