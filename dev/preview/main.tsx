import { createRoot } from 'react-dom/client';

import { App } from '@/App';
import { HttpCatalogApi } from '@/services/catalog/HttpCatalogApi';

import {
  clearBrowserStorage,
  createBrowserPlatformServices,
} from '../standIns/createBrowserPlatformServices';
import { applyScenario, takeScenarioNames } from './applyScenario';
import type { PreviewServices } from './Scenario';

async function startPreview(rootElement: HTMLElement): Promise<void> {
  const scenarioNames = takeScenarioNames();
  if (scenarioNames.length > 0) await clearBrowserStorage();

  const services: PreviewServices = {
    ...(await createBrowserPlatformServices()),
    catalogApi: new HttpCatalogApi(import.meta.env.CATALOG_URL),
  };
  for (const name of scenarioNames) await applyScenario(name, services);

  await Promise.all([...document.fonts].map(font => font.load()));
  createRoot(rootElement).render(<App services={services} />);
}

const rootElement = document.getElementById('root')!;
startPreview(rootElement).catch(error => {
  rootElement.textContent = String(error);
  throw error;
});
