import { act, fireEvent, screen } from '@testing-library/react-native';

import { getManual } from '@/database/repositories/manualRepository';

import { type ManualOutline, seedManualBuild } from '../../dev/sampleData/seedManualBuild';
import { createTestImageBytes, parseTestImage } from '../fakes/platform/testImages';
import { createTestServices, type TestServices } from './createTestServices';
import { openBuildDetail } from './openBuild';
import { press } from './renderApp';

export function createPhoto(label: string) {
  return { fileName: `${label}.jpg`, content: createTestImageBytes({ label }) };
}

/** Each seeded page's image is labelled `page1`, `page2` and so on. */
export async function seedManual(outline?: ManualOutline) {
  const services = await createTestServices();
  const build = await seedManualBuild(
    services,
    async ({ imageUri, thumbnailUri, width, height }, pageNo) => {
      const bytes = createTestImageBytes({ width, height, label: `page${pageNo}` });
      await services.fileStore.writeBytes(imageUri, bytes);
      await services.fileStore.writeBytes(thumbnailUri, bytes);
    },
    outline,
  );
  const readManual = () => getManual(services.database, build.kitId);

  async function readPageLabels() {
    const { pages } = await readManual();
    const files = await Promise.all(pages.map(page => services.fileStore.readBytes(page.imageUri)));
    return files.map(bytes => parseTestImage(bytes).label);
  }

  return { services, ...build, readManual, readPageLabels };
}

/** Lists the files of kits and of unfinished imports. */
export async function listImagePaths({ fileStore }: TestServices) {
  const files = [
    ...(await fileStore.listFiles('kits')),
    ...(await fileStore.listFiles('temporary')),
  ];
  return files.map(file => file.path).sort();
}

export async function openManual(outline?: ManualOutline) {
  const seeded = await seedManual(outline);
  await openBuildDetail(seeded.services);
  await press('Manual');
  return seeded;
}

/** Jest has no layout engine, so a view that measures itself is given its size. */
export async function layOut(testId: string) {
  const view = await screen.findByTestId(testId);
  const layout = { x: 0, y: 0, width: 300, height: 400 };
  await act(async () => fireEvent(view, 'layout', { nativeEvent: { layout } }));
}

export function expectHeading(name: string) {
  return screen.findByRole('heading', { name });
}
