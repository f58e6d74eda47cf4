import { formatPartLabel } from '@/domain/kit';
import { parsePartLabel } from '@/domain/partList/parsePartLabel';
import { shortenRunnerCode } from '@/domain/runnerCodes';

const RUNNERS = ['A', 'B', 'B1', 'PC-002'].map(shortenRunnerCode);

test.each([
  ['a14', ['A-14']],
  ['b14', ['B-14', 'B1-4']],
  ['B-14', ['B-14']],
  ['b1 17', ['B1-17']],
  ['B1⑰', ['B1-17']],
  ['pc-002 6', ['PC-6']],
  ['pc6', ['PC-6']],
  ['Z-1', []],
  ['B', []],
  ['', []],
])('reads %j as %j', (text, expected) => {
  const labels = parsePartLabel(text, RUNNERS).map(part =>
    formatPartLabel(part.runnerCode, part.number),
  );
  expect(labels).toEqual(expected);
});
