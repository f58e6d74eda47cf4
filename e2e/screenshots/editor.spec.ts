import { PNG } from 'pngjs';

import { getButton, openApp, tapButton } from '../support/actions';
import {
  addRunner,
  getField,
  openNewKitEditor,
  openSection,
  tapNumber,
  tapRadio,
  typeList,
} from '../support/editorActions';
import { test } from '../support/test';
import { captureScreen } from './captureScreen';

const PHOTOS = [1, 2].map(pageNo => ({
  name: `page-${pageNo}.png`,
  mimeType: 'image/png',
  buffer: PNG.sync.write(new PNG({ width: 300, height: 400 })),
}));

test('a new kit', async ({ page }) => {
  await openApp(page);
  await openNewKitEditor(page);
  await captureScreen(page, 'editor-empty');
  await tapButton(page, 'Save');
  await captureScreen(page, 'editor-invalid');
  await tapButton(page, 'Add section');
  await captureScreen(page, 'editor-add-section');
  await tapButton(page, '+ Body');
  await captureScreen(page, 'editor-section-empty');
  await addRunner(page, 'A', 'Red');
  await addRunner(page, 'A', 'Blue');
  await captureScreen(page, 'editor-runner-invalid');
});

test('a restored draft with photos', async ({ page }) => {
  await openApp(page);
  await openNewKitEditor(page);
  await getField(page, 'Kit name').fill('Halcyon Mk-III');
  await tapButton(page, 'Add manual photos');
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose from library');
  await (await fileChooser).setFiles(PHOTOS);
  await getButton(page, 'Remove page 2').waitFor();
  await page.getByText('Page 2').scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-photos');
  await tapButton(page, 'Go back');
  await captureScreen(page, 'editor-leave-dialog');
  await tapButton(page, 'Keep draft');
  await openNewKitEditor(page);
  await captureScreen(page, 'editor-restored');
});

test('a typed list', async ({ page }) => {
  await openApp(page);
  await openNewKitEditor(page);
  await typeList(page, '');
  await captureScreen(page, 'editor-list-empty');
  await getField(page, 'Part list').fill('Right Leg: A: 1-4, B-14 x2 B1⑰\nHead: B17 C-120\nStand:');
  await captureScreen(page, 'editor-list-preview');
});

test('a build in progress', async ({ page }) => {
  await openApp(page, 'collection');
  await tapButton(page, 'Continue');
  await tapButton(page, 'Go back');
  await tapButton(page, 'Build menu');
  await tapButton(page, 'Edit kit');
  await captureScreen(page, 'editor-kit');
  await tapButton(page, 'Right Leg menu');
  await captureScreen(page, 'editor-section-menu');
  await tapButton(page, 'Close');
  await captureScreen(page, 'editor-sections');
  await openSection(page, 'Right Leg');
  await tapRadio(page, 'Runner B');
  await tapNumber(page, 2);
  await captureScreen(page, 'editor-section');
  await tapButton(page, 'B-14');
  await captureScreen(page, 'editor-part');
});

test('long names', async ({ page }) => {
  await openApp(page, 'longNames');
  await page.getByTestId('kit-card').tap();
  await tapButton(page, 'Build menu');
  await tapButton(page, 'Edit kit');
  await getButton(page, /^Section 1,/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-long-names');
  await tapButton(page, /^Section 1,/);
  await captureScreen(page, 'editor-section-long-names');
});
