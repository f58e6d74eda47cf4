import type { PreviewServices, Scenario } from './Scenario';

/** Each module in `scenarios/` exports its scenarios, and an export's name selects it. */
const SCENARIOS: Record<string, Scenario | undefined> = Object.assign(
  {},
  ...Object.values(import.meta.glob('./scenarios/*.ts', { eager: true })),
);

/** Reads `?scenario=first,second` and removes it, so that a reload keeps the data. */
export function takeScenarioNames(): string[] {
  const names = new URLSearchParams(location.search).get('scenario')?.split(',') ?? [];
  history.replaceState(null, '', location.pathname);
  return names;
}

export async function applyScenario(name: string, services: PreviewServices): Promise<void> {
  const scenario = SCENARIOS[name];
  if (scenario === undefined) {
    throw new Error(`Unknown scenario=${name}. Use one of: ${Object.keys(SCENARIOS).join(', ')}`);
  }
  await scenario(services);
}
