import { createPartIndex } from '@/domain/partIndex';
import { groupKitByRunner } from '@/domain/runnerGroups';
import { searchParts } from '@/domain/searchParts';

import { createKitDefinition } from '../../dev/sampleData/createKitDefinition';

const kit = createKitDefinition({ sections: { Head: 'A-14 B-1 B-2 B-14 B1-4 B1-7 PC-6' } });
const runners = kit.runners.map(runner =>
  runner.code === 'PC' ? { ...runner, printedCode: 'PC-002' } : runner,
);
const groups = groupKitByRunner(createPartIndex({ ...kit, runners }));

test.each([
  ['b14', ['B-14', 'B1-4']],
  [' B - 14 ', ['B-14']],
  ['b-1', ['B-1', 'B-14']],
  ['b1', ['B-1', 'B-14', 'B1-4', 'B1-7']],
  ['b-', ['B-1', 'B-2', 'B-14']],
  ['b', ['B-1', 'B-2', 'B-14', 'B1-4', 'B1-7']],
  ['14', ['A-14', 'B-14']],
  ['Ｂ２', ['B-2']],
  ['pc-00', ['PC-6']],
  ['pc002 6', ['PC-6']],
  ['z1', []],
  ['b100', []],
  ['(*', []],
  ['-', []],
  ['', []],
])('searching %j finds %j', (text, expected) => {
  expect(searchParts(groups, text).map(part => part.label)).toEqual(expected);
});
