import type { BuildAction, BuildState } from '@/domain/build';
import type { PartFlag, SectionState } from '@/domain/progress';

export const FLAGS = ['cut', 'cleaned'] as const;
export const SECTION_NAMES = ['Head', 'Right Leg', 'Left Leg'] as const;
export type SectionName = (typeof SECTION_NAMES)[number];

/** The legs share B-14, which each must track separately. */
export const PART_LABELS: Record<SectionName, readonly string[]> = {
  Head: ['A-1'],
  'Right Leg': ['A-3', 'B-14'],
  'Left Leg': ['A-4', 'B-14'],
};

const NEXT_STATES: Record<BuildState, Partial<Record<BuildAction, BuildState>>> = {
  backlog: { start: 'in_progress' },
  in_progress: { pause: 'paused', complete: 'completed' },
  paused: { resume: 'in_progress', complete: 'completed' },
  completed: { reopen: 'in_progress' },
};

/** The rules of a build, written apart from the app's. Each action returns whether it is allowed. */
export class BuildModel {
  private readonly ticks = new Set<string>();
  private readonly sectionStates = new Map<SectionName, SectionState>();
  private currentSection: SectionName | undefined;

  constructor(private state: BuildState) {}

  applyAction(action: BuildAction) {
    const nextState = NEXT_STATES[this.state][action];
    this.state = nextState ?? this.state;
    return nextState !== undefined;
  }

  openSection(section: SectionName) {
    if (this.isActive()) {
      this.state = 'in_progress';
      this.currentSection = section;
    }
    return true;
  }

  setFlags(section: SectionName, labels: string[], flag: PartFlag, value: boolean) {
    if (!this.isActive()) return false;
    for (const label of labels) this.ticks[value ? 'add' : 'delete'](`${section} ${label} ${flag}`);

    const state = this.getSectionState(section);
    if (value && state === 'not_started') this.sectionStates.set(section, 'gathering');
    if (!value && state === 'done') this.sectionStates.set(section, 'gathering');
    if (this.getParts(section).every(part => part.cut && part.cleaned)) this.markDone(section);
    return true;
  }

  markDone(section: SectionName) {
    if (this.isActive()) this.sectionStates.set(section, 'done');
    return this.isActive();
  }

  reset() {
    if (!this.isActive()) return false;
    this.ticks.clear();
    this.sectionStates.clear();
    this.currentSection = undefined;
    return true;
  }

  getSnapshot() {
    const sections = SECTION_NAMES.map(section => ({
      state: this.getSectionState(section),
      parts: this.getParts(section),
    }));
    return {
      state: this.state,
      hasStartDate: this.state !== 'backlog',
      hasCompletionDate: this.state === 'completed',
      currentSection: this.currentSection,
      doneSectionCount: sections.filter(section => section.state === 'done').length,
      sections,
    };
  }

  private isActive() {
    return this.state === 'in_progress' || this.state === 'paused';
  }

  private getSectionState(section: SectionName) {
    return this.sectionStates.get(section) ?? 'not_started';
  }

  private getParts(section: SectionName) {
    return PART_LABELS[section].map(label => ({
      cut: this.ticks.has(`${section} ${label} cut`),
      cleaned: this.ticks.has(`${section} ${label} cleaned`),
    }));
  }
}
