import type { Manual } from '@/domain/kit';

/** Moves a page or a step, so that it gets `targetNo` as its number. */
export interface ManualMove {
  collection: keyof Manual;
  id: string;
  targetNo: number;
}

export function reorderManual(manual: Manual, move: ManualMove): Manual {
  if (move.collection === 'pages') {
    const pages = moveItem(manual.pages, move);
    return { ...manual, pages: pages.map((page, index) => ({ ...page, pageNo: index + 1 })) };
  }
  const steps = moveItem(manual.steps, move);
  return { ...manual, steps: steps.map((step, index) => ({ ...step, stepNo: index + 1 })) };
}

function moveItem<Item extends { id: string }>(
  items: Item[],
  { id, targetNo }: ManualMove,
): Item[] {
  const reordered = items.filter(item => item.id !== id);
  reordered.splice(targetNo - 1, 0, ...items.filter(item => item.id === id));
  return reordered;
}
