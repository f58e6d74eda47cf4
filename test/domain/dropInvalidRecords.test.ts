import { dropInvalidRecords } from '@/domain/dropInvalidRecords';

import { createKitDocument, STEP } from './kitArchive/createKitDocument';

const KIT = createKitDocument();
const { catalogId, name, grade, scale, ...RECORDS } = KIT;

test('keeps consistent records', () => {
  expect(dropInvalidRecords(KIT)).toEqual({ records: RECORDS, dropped: [] });
});

test.each([
  ['runners', { id: 'r1', code: 'B' }, 'Runner “r1” repeats an id'],
  ['runners', { id: 'r3', code: 'a' }, 'Runner “r3” repeats a runner code'],
  ['sections', { id: 's1' }, 'Section “s1” repeats an id'],
  ['sections', { id: 's2', name: 'Head' }, 'Section “Head” has no parts'],
  ['parts', { id: 'p3', runnerId: 'r1', number: 3 }, 'Part “p3” repeats a number on its runner'],
  ['parts', { id: 'p3', runnerId: 'r9', number: 3 }, 'Part “p3” refers to a missing runner “r9”'],
  ['sectionParts', { sectionId: 's1', partId: 'p1' }, 'Part “p1” in section “s1” is listed twice'],
  ['pages', { id: 'g1' }, 'Page “g1” repeats an id'],
  ['steps', { ...STEP, id: 't2', pageId: 'g9' }, 'Step “t2” refers to a missing page “g9”'],
  [
    'steps',
    { ...STEP, id: 't2', crop: { x: 0.6, y: 0, w: 0.5, h: 1 } },
    'Step “t2” has a crop outside its page',
  ],
] as const)('drops from %s the record %j', (listName, record, description) => {
  expect(dropInvalidRecords({ ...KIT, [listName]: [...KIT[listName], record] })).toEqual({
    records: RECORDS,
    dropped: [{ cause: expect.any(String), description }],
  });
});

test('a missing runner takes its parts along, and a step only loses them', () => {
  expect(dropInvalidRecords({ ...KIT, runners: KIT.runners.slice(0, 1) }).records).toMatchObject({
    parts: [{ id: 'p1' }],
    sectionParts: [{ partId: 'p1' }],
    steps: [{ id: 't1', partIds: ['p1'] }],
  });
});

test('a section that loses all its parts is dropped with its steps', () => {
  expect(dropInvalidRecords({ ...KIT, parts: [] }).records).toMatchObject({
    sections: [],
    steps: [],
  });
});
