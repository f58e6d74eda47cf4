import type { KitDocument } from '@/domain/kitArchive/kitDocument';

export const STEP = {
  id: 't1',
  stepNo: 1,
  sectionId: 's1',
  pageId: 'g1',
  crop: { x: 0, y: 0, w: 0.5, h: 0.5 },
  partIds: ['p1', 'p2'],
};

export function createKitDocument(): KitDocument {
  return {
    catalogId: null,
    name: 'Example Robot',
    grade: 'HG',
    scale: '1/144',
    runners: [
      { id: 'r1', code: 'A', printedCode: null, colour: 'White' },
      { id: 'r2', code: 'PC', printedCode: 'PC-002', colour: null },
    ],
    sections: [{ id: 's1', name: 'Right Leg', order: 1 }],
    parts: [
      { id: 'p1', runnerId: 'r1', number: 3, quantity: 1 },
      { id: 'p2', runnerId: 'r2', number: 6, quantity: 2 },
    ],
    sectionParts: [
      { sectionId: 's1', partId: 'p1', quantity: 1 },
      { sectionId: 's1', partId: 'p2', quantity: 2 },
    ],
    pages: [{ id: 'g1', pageNo: 1, imageUri: 'pages/001.png' }],
    steps: [STEP],
  };
}
