import fc from 'fast-check';

import {
  assignRunnerCodes,
  findRunner,
  getRunnerKey,
  shortenRunnerCode,
} from '@/domain/runnerCodes';

const POLYCAP_RUNNER = { code: 'PC', printedCode: 'PC-002' };

test.each([
  [' b1 ', 'B1', null],
  ['ａ', 'A', null],
  ['SB-9A', 'SB9A', 'SB-9A'],
  ['pc-002', 'PC', 'PC-002'],
  ['123456', '1234', '123456'],
])('shortenRunnerCode reads %j as %s', (text, code, printedCode) => {
  expect(shortenRunnerCode(text)).toEqual({ code, printedCode });
});

test.each(['pc', 'PC-002', 'pc 002'])('findRunner finds a runner by %j', text => {
  expect(findRunner(text, [POLYCAP_RUNNER])).toBe(POLYCAP_RUNNER);
});

describe('assignRunnerCodes', () => {
  test.each([
    [
      ['PC-001', 'A', 'PC-002'],
      ['PC1', 'A', 'PC2'],
    ],
    [
      ['PC-001', 'PC-002', 'PC1'],
      ['PC2', 'PC3', 'PC1'],
    ],
    [
      ['PC-001', 'PC'],
      ['PC1', 'PC'],
    ],
  ])('gives %j the codes %j', (texts, expected) => {
    expect(assignRunnerCodes(texts).map(runner => runner.code)).toEqual(expected);
  });

  test('numbers a code that an existing runner uses', () => {
    expect(assignRunnerCodes(['PC-001'], [POLYCAP_RUNNER])).toEqual([
      { code: 'PC1', printedCode: 'PC-001' },
    ]);
  });

  test('continues the numbering of existing runners', () => {
    const existingRunners = assignRunnerCodes(['PC-001', 'PC-002']);
    expect(assignRunnerCodes(['PC-003'], existingRunners)[0]?.code).toBe('PC3');
  });

  test('gives different texts different codes of at most 4 characters', () => {
    const texts = fc.uniqueArray(fc.stringMatching(/^[AB]{1,5}-?[012]{0,3}$/), {
      selector: getRunnerKey,
      maxLength: 60,
      size: 'max',
    });
    fc.assert(
      fc.property(texts, values => {
        const codes = assignRunnerCodes(values).map(runner => runner.code);
        expect(new Set(codes.filter(code => code.length <= 4)).size).toBe(values.length);
      }),
    );
  });
});
