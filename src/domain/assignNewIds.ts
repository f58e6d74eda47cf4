import { memoize, sortBy } from 'es-toolkit';
import { v7 as createId } from 'uuid';

import type { KitDefinition } from './kit';

/** Returns a function that maps each old id to one new id. */
function createIdMapper(): (oldId: string) => string {
  return memoize<(oldId: string) => string>(() => createId());
}

/** Copies a kit under new ids, with its pages and steps numbered from 1 without gaps. */
export function assignNewIds(kit: KitDefinition): KitDefinition {
  const mapRunnerId = createIdMapper();
  const mapSectionId = createIdMapper();
  const mapPartId = createIdMapper();
  const mapPageId = createIdMapper();
  return {
    ...kit,
    runners: kit.runners.map(runner => ({ ...runner, id: mapRunnerId(runner.id) })),
    sections: kit.sections.map(section => ({ ...section, id: mapSectionId(section.id) })),
    parts: kit.parts.map(part => ({
      ...part,
      id: mapPartId(part.id),
      runnerId: mapRunnerId(part.runnerId),
    })),
    sectionParts: kit.sectionParts.map(({ sectionId, partId, quantity }) => ({
      sectionId: mapSectionId(sectionId),
      partId: mapPartId(partId),
      quantity,
    })),
    pages: sortBy(kit.pages, ['pageNo']).map((page, index) => ({
      ...page,
      id: mapPageId(page.id),
      pageNo: index + 1,
    })),
    steps: sortBy(kit.steps, ['stepNo']).map((step, index) => ({
      id: createId(),
      stepNo: index + 1,
      sectionId: mapSectionId(step.sectionId),
      pageId: mapPageId(step.pageId),
      crop: step.crop,
      partIds: step.partIds.map(partId => mapPartId(partId)),
    })),
  };
}
