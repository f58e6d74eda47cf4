import { createCutQuantitySelector } from '@/domain/cutQuantitySelector';
import { createPartIndex } from '@/domain/partIndex';
import { applyPartProgressUpdate, type BuildProgress } from '@/domain/progress';

import { createKitDefinition } from '../../dev/sampleData/createKitDefinition';

const partIndex = createPartIndex(
  createKitDefinition({ sections: { Head: 'A-1 A-2x2', Torso: 'A-2x4', Legs: 'B-1' } }),
);

function cutPart(progress: BuildProgress, sectionId: string, partId: string) {
  const targets = [{ sectionId, partId }];
  return applyPartProgressUpdate(progress, partIndex, { targets, flag: 'cut', value: true });
}

test('recounts a section that changed since the last call', () => {
  const selectCutQuantity = createCutQuantitySelector(partIndex.sections);
  const progress = cutPart(cutPart({}, 'Head', 'A-1'), 'Torso', 'A-2');
  selectCutQuantity(progress);

  expect(selectCutQuantity(cutPart(progress, 'Head', 'A-2'))).toBe(7);
});

test('ignores the sections that it was not given', () => {
  const selectCutQuantity = createCutQuantitySelector(partIndex.sections.slice(0, 2));

  expect(selectCutQuantity(cutPart({}, 'Legs', 'B-1'))).toBe(0);
});
