import { subDays } from 'date-fns';
import { range } from 'es-toolkit';
import { v7 as createId } from 'uuid';

import { insertKits } from '@/database/repositories/kitRepository';
import { BUILD_STATES } from '@/domain/build';
import { GRADES } from '@/domain/kit';

import { createKitDefinition } from '../../sampleData/createKitDefinition';
import { createSeedScenario, type Scenario } from '../Scenario';

const NAMES = ['Aurora Striker', 'Cinder Warden', 'Gale Runner', 'Onyx Marshal', 'Tidal Knight'];
const HISTORY_DAY_COUNT = 1_000;
const UNDATED_INTERVAL = 25;

function getPastTimestamp(dayCount: number): string {
  return subDays(new Date(), dayCount).toISOString();
}

/** Name-only kits in every state, over about three years. Some have no dates. */
function createHistoryScenario(kitCount: number): Scenario {
  return createSeedScenario(({ database }) => {
    const kits = range(kitCount).map(index => {
      const state = BUILD_STATES[index % BUILD_STATES.length] ?? 'backlog';
      const isDated = state !== 'backlog' && index % UNDATED_INTERVAL !== 0;
      const dayCount = index ** 2 % HISTORY_DAY_COUNT;
      return {
        ...createKitDefinition({
          name: `${NAMES[index % NAMES.length]} ${index + 1}`,
          grade: GRADES[Math.floor(index / BUILD_STATES.length) % GRADES.length],
        }),
        id: createId(),
        isCustom: true,
        build: {
          state,
          startedAt: isDated ? getPastTimestamp(dayCount + (index % 40)) : null,
          completedAt: isDated && state === 'completed' ? getPastTimestamp(dayCount) : null,
        },
      };
    });
    return database.transaction().execute(transaction => insertKits(transaction, kits));
  });
}

export const longHistory = createHistoryScenario(240);

export const hugeCollection = createHistoryScenario(20_000);
