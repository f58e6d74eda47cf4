import fc from 'fast-check';

import { parsePartList } from '@/domain/partList/parsePartList';
import type { ParsedPart } from '@/domain/partList/types';

const part = fc.record(
  {
    runnerCode: fc.constantFrom('A', 'B', 'B1', 'F2', 'PC', 'X', 'SB9A'),
    number: fc.integer({ min: 1, max: 99 }),
    quantity: fc.integer({ min: 1, max: 99 }),
  },
  { noNullPrototype: true },
);
const parts = fc.uniqueArray(part, {
  minLength: 1,
  selector: ({ runnerCode, number }) => `${runnerCode}-${number}`,
});
const kit = fc.uniqueArray(
  fc.record(
    { name: fc.constantFrom('Body', 'Right Leg', 'Arm', 'Step 2', '頭部'), parts },
    { noNullPrototype: true },
  ),
  { minLength: 1, selector: ({ name }) => name },
);
const notation = fc.constantFrom<(value: ParsedPart) => string>(
  ({ runnerCode, number, quantity }) => `${runnerCode}-${number} x${quantity}`,
  ({ runnerCode, number, quantity }) => `${runnerCode.toLowerCase()} - ${number}×${quantity}`,
  ({ runnerCode, number, quantity }) => `${runnerCode}: ${number}*${quantity}`,
);
const noise = fc.string({ unit: fc.constantFrom(...'AB1x09⑰-~×:, \t\n"#?'), size: 'medium' });

test('a typed kit is read back in every notation', () => {
  fc.assert(
    fc.property(
      kit,
      notation,
      fc.constantFrom(' ', ', ', '\r\n'),
      (sections, format, separator) => {
        const text = sections
          .map(section => `${section.name}: ${section.parts.map(format).join(separator)}`)
          .join('\n');
        expect(parsePartList(text)).toMatchObject({ sections, problems: [] });
      },
    ),
  );
});

test('spreadsheet rows are read back with every delimiter', () => {
  fc.assert(
    fc.property(kit, fc.constantFrom(',', ';', '\t'), (sections, delimiter) => {
      const rows = sections.flatMap(section =>
        section.parts.map(({ runnerCode, number, quantity }) =>
          [section.name, runnerCode, number, quantity].join(delimiter),
        ),
      );
      expect(parsePartList(rows.join('\n'))).toMatchObject({ sections, problems: [] });
    }),
  );
});

test('any text gives only valid parts on listed runners', () => {
  fc.assert(
    fc.property(noise, text => {
      const { sections, newRunners } = parsePartList(text);
      for (const { runnerCode, number, quantity } of sections.flatMap(section => section.parts)) {
        expect(newRunners.map(runner => runner.code)).toContain(runnerCode);
        expect(`${number} ${quantity}`).toMatch(/^[1-9]\d? [1-9]\d?$/);
      }
    }),
    { numRuns: 1000 },
  );
});

test('text with a letter or digit never gives an empty result', () => {
  fc.assert(
    fc.property(
      noise.filter(text => /\w/.test(text)),
      text => {
        const { sections, problems, ambiguities, emptySections } = parsePartList(text);
        expect([...sections, ...problems, ...ambiguities, ...emptySections]).not.toEqual([]);
      },
    ),
    { numRuns: 1000 },
  );
});
