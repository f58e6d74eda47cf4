import { range } from 'es-toolkit';

import { parsePartList } from '@/domain/partList/parsePartList';

import { parseForKit, summarize } from './summarize';

test.each([
  ['A-3, B-14 x2', 'A-3 B-14×2'],
  ['a3 b14×2', 'A-3 B-14×2'],
  ['a3x2 b14 (x 3)', 'A-3×2 B-14×3'],
  ['A: 1-4, 7', 'A-1 A-2 A-3 A-4 A-7'],
  ['A: 1, B: 2', 'A-1 B-2'],
  ['Runner A:\n1\n2', 'A-1 A-2'],
  ['A 3, 4', 'A-3 A-4'],
  ['A-3, 4', 'A-3 A-4'],
  ['A-1-2 x2', 'A-1×2 A-2×2'],
  ['A-1~A-2', 'A-1 A-2'],
  ['B1-17', 'B1-17'],
  ['B1⑰', 'B1-17'],
  ['B1 ⑰', 'B1-17'],
  ['B1-⑰×2⑱', 'B1-17×2 B1-18'],
  ['A①〜③', 'A-1 A-2 A-3'],
  ['A① x2 B②', 'A-1×2 B-2'],
  ['A⑳㉑㉟㊱㊿', 'A-20 A-21 A-35 A-36 A-50'],
  ['A❶➁➌⓫⓹', 'A-1 A-2 A-3 A-11 A-5'],
  ['Ａ－３、Ｂ–４', 'A-3 B-4'],
  ['- A-3\n- A-4.', 'A-3 A-4'],
  ['A-3 A-3', 'A-3×2'],
  ['A-3 X-2 X1-4', 'A-3 X-2 X1-4'],
  ['PC-002-2', 'PC-2'],
  ['PC-002: 1, 2', 'PC-1 PC-2'],
  ['PC-002⑥', 'PC-6'],
  ['SB-9A-2 BA-0-1 SB-13-4', 'SB9A-2 BA0-1 SB13-4'],
  ['PC-001-1 PC-002-1', 'PC1-1 PC2-1'],
])('reads %j as %s', (text, expected) => {
  expect(summarize(text)).toEqual([expected]);
});

test.each([
  ['A-100', 'part number from 1 to 99'],
  ['A-0', 'part number from 1 to 99'],
  ['A: 4-1', 'runs backwards'],
  ['A-3 x0', 'quantity from 1 to 99'],
  ['7', 'has no runner'],
  ['A:', 'is not a part'],
  ['PC-002', 'is not a part'],
  ['Step-1', 'is not a part'],
  ['Right Leg', 'put a colon'],
  ['B117', 'fits no runner'],
  ['x2', 'fits no runner'],
  ['B1 17', 'could be a runner or a part'],
  ['PC-00000000000002-1', 'up to 16 characters'],
])('reports %j with its line and cause', (text, cause) => {
  const { sections, problems } = parseForKit(`\n${text}`);
  expect(sections).toEqual([]);
  expect(problems[0]).toEqual({ lineNumber: 2, message: expect.stringContaining(cause) });
});

test('reports repeats that add up to more than 99', () => {
  expect(summarize('A-1 x99\nA-1')).toEqual([
    'A-1×99',
    expect.stringMatching(/^2: .*more than 99/),
  ]);
});

describe('sections', () => {
  test('run until the next section line', () => {
    expect(summarize('C-1\nRight Leg: A-3\nB-14\nArm:\nA: 1')).toEqual([
      'C-1',
      'Right Leg: A-3 B-14',
      'Arm: A-1',
    ]);
  });

  test('share a name when they are not adjacent', () => {
    expect(summarize('Weapons: A-1\nHead: A-2\nWeapons: A-3')).toHaveLength(3);
  });

  test('merge when adjacent lines repeat the name', () => {
    expect(summarize('Head: A-1\nhead: A-2')).toEqual(['Head: A-1 A-2']);
  });

  test('are left out and reported when empty', () => {
    expect(parseForKit('Body: A-1\nHead:')).toMatchObject({
      sections: [{ name: 'Body' }],
      emptySections: [{ name: 'Head', lineNumber: 2 }],
    });
  });

  test('have a long name shortened and reported', () => {
    expect(summarize(`${'n'.repeat(81)}: A-1`)).toEqual([
      `${'n'.repeat(79)}…: A-1`,
      expect.stringContaining('shortened to 80'),
    ]);
  });
});

describe('runners', () => {
  test('are created only when the kit lacks them', () => {
    expect(parseForKit('a-1 b2 PC-002-1', ['A']).newRunners).toEqual([
      { code: 'PC', printedCode: 'PC-002' },
      { code: 'B', printedCode: null },
    ]);
  });

  test.each([
    ['B17', ['B'], 'B-17'],
    ['B17', ['B1'], 'B1-7'],
    ['B117', ['B', 'B1'], 'B1-17'],
    ['B10', ['B', 'B1'], 'B-10'],
    ['b1 17', ['B', 'B1'], 'B1-17'],
    ['B17 B1-2', [], 'B1-7 B1-2'],
    ['pc-002 3, pc4', ['PC-002'], 'PC-3 PC-4'],
    ['PC-1-2', ['PC'], 'PC-1 PC-2'],
    ['PC-1-2', ['PC', 'PC-1'], 'PC1-2'],
    ['B-1 2', ['B', 'B1'], 'B-1 B-2'],
  ])('resolve %j against %j', (text, runnerCodes, expected) => {
    expect(summarize(text, runnerCodes)).toEqual([expected]);
  });
});

describe('a label that fits two runners', () => {
  test('is asked about once and left out', () => {
    expect(parseForKit('B17\nb17', ['B', 'B1'])).toMatchObject({
      sections: [],
      ambiguities: [
        {
          label: 'B17',
          lineNumber: 1,
          candidates: [
            { runnerCode: 'B', number: 17 },
            { runnerCode: 'B1', number: 7 },
          ],
        },
      ],
    });
  });

  test('is asked about when the text itself names both runners', () => {
    expect(parseForKit('B17 B3 B1-2').ambiguities).toHaveLength(1);
  });

  test('follows the answer', () => {
    expect(summarize('B17 x2', ['B', 'B1'], { B17: 'B1' })).toEqual(['B1-7×2']);
  });
});

describe('limits', () => {
  test.each([
    ['200 kB', '①'.repeat(66_667)],
    [
      '60 runners',
      range(61)
        .map(index => `A${index}-1`)
        .join(' '),
    ],
    [
      '200 sections',
      range(201)
        .map(index => `Step ${index}: A-1`)
        .join('\n'),
    ],
    ['20000 parts', 'A: 1-99\n'.repeat(203)],
  ])('refuse more than %s', (limit, text) => {
    expect(parsePartList(text)).toMatchObject({
      refusal: expect.stringContaining(limit),
      sections: [],
    });
  });
});
