import type { BuildSummary } from '@/domain/buildSummary';

export function createSummary(fields: Partial<BuildSummary>): BuildSummary {
  return {
    buildId: 'build',
    kitId: 'kit',
    catalogId: null,
    name: 'Example Robot',
    grade: 'HG',
    scale: null,
    isCustom: true,
    coverUri: null,
    sectionCount: 0,
    totalQuantity: 0,
    doneSectionCount: 0,
    state: 'backlog',
    currentSectionId: null,
    currentStepNo: null,
    currentPageId: null,
    manualMode: null,
    createdAt: '2026-01-01T00:00:00.000Z',
    startedAt: null,
    completedAt: null,
    lastActiveAt: null,
    ...fields,
  };
}
