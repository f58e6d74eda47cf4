import { sumBy } from 'es-toolkit';

import type { IndexedSection } from './partIndex';
import { type BuildProgress, getCutQuantity, type SectionProgress } from './progress';

/**
 * Returns a function that sums the cut quantity of `sections`. It recounts only the sections whose
 * progress object was replaced, so a tick in a batch of the whole kit does not visit every part.
 */
export function createCutQuantitySelector(
  sections: readonly IndexedSection[],
): (progress: BuildProgress) => number {
  const quantities = new WeakMap<SectionProgress, number>();
  return progress =>
    sumBy(sections, ({ id, entries }) => {
      const sectionProgress = progress[id];
      if (sectionProgress === undefined) return 0;
      const quantity = quantities.get(sectionProgress) ?? getCutQuantity(progress, entries);
      quantities.set(sectionProgress, quantity);
      return quantity;
    });
}
