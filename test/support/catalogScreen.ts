import { fireEvent, screen } from '@testing-library/react-native';

import { createTestImageBytes } from '../fakes/platform/testImages';
import { createTestServices, type TestServices } from './createTestServices';
import { press, renderApp } from './renderApp';

export const OFFLINE_MESSAGE = 'Catalog needs a connection; your builds still work';

/** Opens the Catalog tab on the fake catalog, whose page images all download. */
export async function openCatalog(arrange?: (services: TestServices) => unknown) {
  const services = await createTestServices();
  services.fileStore.onDownload = () => createTestImageBytes();
  await arrange?.(services);
  await renderApp(services);
  await press('Catalog', 'tab');
  return services;
}

export function typeSearchText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search catalog'), text);
}
