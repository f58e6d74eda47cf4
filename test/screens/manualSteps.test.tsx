import { screen, waitFor } from '@testing-library/react-native';

import { expectHeading, openManual } from '../support/manual';
import { expectVisible, press } from '../support/renderApp';
import { failStatements } from '../support/storedState';

async function openNewStep() {
  const seeded = await openManual({ hasSteps: false });
  await press('Make steps');
  await expectHeading('New step 1');
  return seeded;
}

async function openStepMenu(stepNo: number) {
  const seeded = await openManual();
  await press('Contents');
  await press('Edit steps');
  await press(`Step ${stepNo} menu`);
  return seeded;
}

async function chooseArea(label: string) {
  await press('Choose an area');
  await press(label);
}

async function chooseSection(name: string) {
  await press(/^Section: /);
  await press(name, 'radio');
}

describe('a new step', () => {
  it('is saved with its page, area, section and parts', async () => {
    const { readManual, getEntry } = await openNewStep();
    await press('Next page');
    await chooseArea('Bottom half');
    await chooseSection('Left Leg');
    await press('A-4', 'checkbox');

    await press('Save step');

    await expectHeading('New step 2');
    const { pages, steps } = await readManual();
    const { sectionId, partId } = getEntry('Left Leg', 'A-4');
    const crop = { x: 0, y: 0.5, w: 1, h: 0.5 };
    expect(steps).toMatchObject([
      { stepNo: 1, pageId: pages[1]!.id, sectionId, crop, partIds: [partId] },
    ]);
  });

  it('leads on to an empty step in the same section', async () => {
    await openNewStep();
    await chooseArea('Top half');
    await chooseSection('Left Leg');
    await press('A-4', 'checkbox');

    await press('Save step');

    await expectHeading('New step 2');
    expect(await screen.findByRole('checkbox', { name: 'A-4', checked: false })).toBeVisible();
  });

  it('drops the parts of the previous section', async () => {
    await openNewStep();
    await press('B-14', 'checkbox');

    await chooseSection('Left Leg');

    expect(await screen.findByRole('checkbox', { name: 'B-14' })).not.toBeChecked();
  });

  it('needs an area', async () => {
    await openNewStep();

    await press('Save step');

    await expectVisible('Drag a rectangle on the page, or choose an area.');
  });

  it('keeps its parts when the save fails', async () => {
    const { services } = await openNewStep();
    await chooseArea('Top half');
    await press('A-3', 'checkbox');
    failStatements(services, /^insert into "manualStepPart"/);

    await press('Save step');

    await expectVisible(/Couldn’t save the step/);
    expect(screen.getByRole('checkbox', { name: 'A-3' })).toBeChecked();
  });

  it('asks before it is discarded', async () => {
    await openNewStep();
    await chooseArea('Top half');

    await press('Done');

    await expectVisible('Leave without saving this step?');
  });
});

test('an edited step keeps its number', async () => {
  await openStepMenu(2);
  await press('Edit step');
  await press('A-3', 'checkbox');

  await press('Save step');

  expect(
    await screen.findByRole('button', { name: 'Step 2, Right Leg · page 2 · 2 parts' }),
  ).toBeVisible();
});

test('a step can be moved', async () => {
  const { readManual } = await openStepMenu(1);
  const [first, second, third] = (await readManual()).steps.map(step => step.id);

  await press('Move down');

  await waitFor(async () =>
    expect((await readManual()).steps.map(step => step.id)).toEqual([second, first, third]),
  );
});

test('deleting a step renumbers the later ones', async () => {
  await openStepMenu(1);

  await press('Delete');
  await press('Delete');

  expect(await screen.findByRole('button', { name: /^Step 2, Left Leg/ })).toBeVisible();
});
