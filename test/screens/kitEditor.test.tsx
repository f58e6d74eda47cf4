import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DRAFTS_DIRECTORY, openKitDraft } from '@/services/kitDraft/draftStorage';

import { seedBuild } from '../../dev/sampleData/seedBuild';
import { outlineDraft } from '../domain/kitDraft/draftOutline';
import { createTestImageBytes } from '../fakes/platform/testImages';
import { createTestServices, type TestServices } from '../support/createTestServices';
import { expectAbsent, expectVisible, press, renderApp } from '../support/renderApp';
import { failStatements, readAllRows } from '../support/storedState';

async function openNewKit(testServices?: TestServices) {
  const services = testServices ?? (await createTestServices());
  await renderApp(services);
  await press('Collection', 'tab');
  const [addButton] = await screen.findAllByRole('button', { name: 'Add kit' });
  await act(async () => fireEvent.press(addButton!));
  await press('Create custom kit');
  return services;
}

/** Opens the editor of a build whose Body is done. */
async function openStoredKit() {
  const services = await createTestServices();
  const sections = { Body: 'A-1 B-2', 'Right Leg': 'A-3' };
  const build = await seedBuild(services.database, {
    sections,
    state: 'in_progress',
    doneSectionCount: 1,
  });
  await renderApp(services);
  await expectVisible(/Right Leg · /);
  for (const name of ['Continue', 'Go back', 'Build menu', 'Edit kit']) await press(name);
  await screen.findByLabelText('Kit name');
  return { services, kitId: build.kitId };
}

async function openRightLeg() {
  const kit = await openStoredKit();
  await press(/^Section 2, Right Leg/);
  return kit;
}

async function typeText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

async function typeList(text: string) {
  await press('Type or paste a list');
  await typeText('Part list', text);
}

async function addPhoto({ photoPicker }: TestServices) {
  photoPicker.queuePhotos([{ fileName: 'page.jpg', content: createTestImageBytes() }]);
  await press('Add manual photos');
  await press('Choose from library');
  await expectVisible('Page 1');
  await expectAbsent('Adding photos');
}

/** A dialog fades in, and so never counts as visible under Jest. */
async function expectDialogText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

function expectRowCount({ database }: TestServices, table: string, rowCount: number) {
  return waitFor(async () => expect((await readAllRows(database))[table]).toHaveLength(rowCount));
}

function expectNoDraftFiles({ fileStore }: TestServices) {
  return waitFor(async () => expect(await fileStore.listFiles(DRAFTS_DIRECTORY)).toEqual([]));
}

describe('saving', () => {
  test('without a name shows the error and stores nothing', async () => {
    const services = await openNewKit();

    await press('Save');

    await expectVisible('Enter a kit name');
    await expectRowCount(services, 'kit', 0);
  });

  test('keeps the editor and the draft when the write fails', async () => {
    const services = await openNewKit();
    await typeText('Kit name', 'Example Robot');
    failStatements(services, /^insert into "build"/);

    await press('Save');

    await expectVisible(/Couldn’t save the kit/);
    expect((await openKitDraft(services)).draft.name).toBe('Example Robot');
  });

  test('asks before it removes ticked parts', async () => {
    const { services } = await openStoredKit();
    for (const name of ['Body menu', 'Delete', 'Save']) await press(name);

    await expectDialogText(/Saving removes 2 ticked parts/);
    await expectRowCount(services, 'partProgress', 2);
    await press('Remove and save');

    await expectVisible('Kit saved');
    await expectRowCount(services, 'partProgress', 0);
  });
});

describe('the draft', () => {
  test('of a stored kit is written as it is typed', async () => {
    const { services, kitId } = await openRightLeg();

    await press('Number 7');

    await expectRowCount(services, 'kitDraft', 1);
    const { draft } = await openKitDraft(services, { kitId });
    expect(outlineDraft(draft)).toContain('Right Leg: A-3 A-7');
  });

  test('reopens on a list that was not added yet', async () => {
    const services = await openNewKit();
    await typeList('Head: A-1');
    await expectRowCount(services, 'kitDraft', 1);
    screen.unmount();

    await openNewKit(services);

    expect(await screen.findByDisplayValue('Head: A-1')).toBeVisible();
  });

  test('is deleted with its photos when it is discarded', async () => {
    const services = await openNewKit();
    await addPhoto(services);

    await press('Go back');
    await press('Discard changes');

    await expectRowCount(services, 'kitDraft', 0);
    await expectNoDraftFiles(services);
  });

  test('can be left behind when the storage fails', async () => {
    const services = await openNewKit();
    await typeText('Kit name', 'Example Robot');
    failStatements(services, /^(replace|delete)/);

    await press('Go back');
    await press('Discard changes');

    await expectAbsent('New kit');
    await expectVisible(/Couldn’t (update|save) your draft/);
  });

  test('loses the files of a removed photo', async () => {
    const services = await openNewKit();
    await typeText('Kit name', 'Example Robot');
    await addPhoto(services);

    await press('Remove page 1');

    await expectNoDraftFiles(services);
  });

  test('returns to the stored kit on "Start over"', async () => {
    await openStoredKit();
    await typeText('Kit name', 'Renamed');
    for (const name of ['Go back', 'Keep draft', 'Build menu', 'Edit kit']) await press(name);

    await press('Start over');
    await press('Discard draft');

    expect(await screen.findByDisplayValue('Example Robot')).toBeVisible();
  });
});

describe('sections', () => {
  test('come back on undo', async () => {
    await openStoredKit();
    for (const name of ['Body menu', 'Delete', 'Undo']) await press(name);

    expect(await screen.findByRole('button', { name: 'Section 1, Body, 2 pieces' })).toBeVisible();
  });

  test('move with a screen-reader action', async () => {
    await openStoredKit();
    const handle = screen.getByRole('button', { name: 'Reorder section 1' });

    fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } });

    expect(await screen.findByRole('button', { name: /^Section 2, Body/ })).toBeVisible();
  });
});

describe('the number grid', () => {
  test('marks a number that another section uses', async () => {
    await openRightLeg();

    expect(screen.getByRole('button', { name: 'Number 1, used in another section' })).toBeVisible();
  });

  test('adds two with "Build two"', async () => {
    await openRightLeg();
    await press('Build two', 'checkbox');

    await press('Number 7');

    await expectVisible('A-7 ×2');
  });

  test('doubles the parts that were entered before "Build two"', async () => {
    await openRightLeg();
    await press('Build two', 'checkbox');

    await press('Double all');

    await expectVisible('A-3 ×2');
  });

  test('removes a part through its chip', async () => {
    await openRightLeg();

    await press('A-3');
    await press('Remove part');

    expect(await screen.findByRole('button', { name: 'Number 3' })).toBeVisible();
  });
});

describe('a typed list', () => {
  test('is not added while a label is ambiguous', async () => {
    await openNewKit();
    await typeList('B-1 B1-1 B17');

    await press('Add parts');

    await expectDialogText('Choose which part B17 means first.');
  });

  test('asks before it leaves out what it cannot read', async () => {
    await openNewKit();
    await typeList('A-1 A-120');

    await press('Add parts');

    await expectDialogText('The list has 1 problem');
  });

  test('explains a file that is not UTF-8', async () => {
    const services = await openNewKit();
    services.documentPicker.queueDocument({ fileName: 'a.csv', content: Uint8Array.of(0xe9) });
    await press('Type or paste a list');

    await press('Choose a CSV file');

    await expectDialogText(/isn’t saved as UTF-8/);
  });
});
