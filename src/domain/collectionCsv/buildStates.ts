import { BUILD_STATES, type BuildState } from '@/domain/build';

export const STATUS_LABELS: Record<BuildState, string> = {
  backlog: 'Backlog',
  in_progress: 'In progress',
  paused: 'Paused',
  completed: 'Completed',
};

const STATUS_ALIASES: Record<BuildState, string[]> = {
  backlog: [
    'backlog',
    'stash',
    'instash',
    'unbuilt',
    'notbuilt',
    'notstarted',
    'owned',
    'inbox',
    'sealed',
    'new',
    'todo',
    'no',
    'false',
    '積み',
    '未組立',
  ],
  in_progress: ['inprogress', 'started', 'wip', 'workinprogress', 'building', '製作中', '制作中'],
  paused: ['paused', 'onhold', 'shelved', 'stalled', '中断'],
  completed: [
    'completed',
    'complete',
    'built',
    'done',
    'finished',
    'assembled',
    'yes',
    'true',
    '完成',
  ],
};

export function parseBuildState(text: string): BuildState | null {
  const key = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_.!-]/g, '');
  return BUILD_STATES.find(state => STATUS_ALIASES[state].includes(key)) ?? null;
}
