import { joinDetails } from '@/domain/formatText';
import { findStepsByPartLabel, formatStepRange } from '@/domain/manual/manualIndex';
import {
  getStepPosition,
  getVisibleSteps,
  type ManualPosition,
  moveToIndex,
  moveToSectionStart,
} from '@/domain/manual/position';
import type { ManualData } from '@/hooks/useManualData';

import { describeStep, type ManualRowContent } from './ManualRow';

export interface ContentsEntry extends ManualRowContent {
  id: string;
  isCurrent: boolean;
  destination: ManualPosition;
}

/** Lists the steps that use the part in `searchText`, or else the sections, or else the pages. */
export function listContents(
  data: ManualData,
  position: ManualPosition,
  searchText: string,
): ContentsEntry[] {
  if (searchText !== '') return listMatchingSteps(data, position, searchText);
  return data.manual.steps.length > 0 ? listSections(data, position) : listPages(data, position);
}

function listMatchingSteps(
  { manual, partIndex }: ManualData,
  position: ManualPosition,
  searchText: string,
): ContentsEntry[] {
  return findStepsByPartLabel(manual, partIndex, searchText).map(step => ({
    ...describeStep(step),
    id: step.id,
    isCurrent: position.mode === 'steps' && step === position.step,
    destination: getStepPosition(step),
  }));
}

function listSections(
  { manual, partIndex }: ManualData,
  position: ManualPosition,
): ContentsEntry[] {
  const visibleSteps = getVisibleSteps(manual, position);
  return partIndex.sections.flatMap(({ id, name }) => {
    const steps = manual.stepsBySectionId[id] ?? [];
    const [firstStep] = steps;
    if (firstStep === undefined) return [];
    const { page, crop } = firstStep;
    return {
      id,
      title: name,
      detail: joinDetails(`Page ${page.pageNo}`, formatStepRange(steps)),
      page,
      crop,
      isCurrent: visibleSteps.some(step => step.sectionId === id),
      destination: moveToSectionStart(manual, position, id),
    };
  });
}

function listPages({ manual }: ManualData, position: ManualPosition): ContentsEntry[] {
  return manual.pages.map((page, index) => ({
    id: page.id,
    title: `Page ${page.pageNo}`,
    detail: 'No steps',
    page,
    isCurrent: page === position.page,
    destination: moveToIndex(manual, position, index),
  }));
}
