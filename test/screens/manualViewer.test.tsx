import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';

import {
  getManualPosition,
  saveManualPosition,
} from '@/database/repositories/manualPositionRepository';
import { updatePartProgress } from '@/database/repositories/progressRepository';

import { expectHeading, layOut, openManual, seedManual } from '../support/manual';
import { openBuildDetail } from '../support/openBuild';
import { expectVisible, press } from '../support/renderApp';
import { failStatements } from '../support/storedState';

async function openFromSection(
  sectionName: RegExp,
  manualMode: 'pages' | 'steps',
  currentStepNo: number,
) {
  const { services, buildId } = await seedManual();
  await saveManualPosition(services.database, buildId, {
    manualMode,
    currentStepNo,
    currentPageId: null,
  });
  await openBuildDetail(services);
  await press(sectionName);
  await press('Manual');
}

async function lookUpPart(label: string) {
  await press('Contents');
  const field = await screen.findByLabelText('Look up a part');
  await act(async () => fireEvent.changeText(field, label));
}

test('offers pages only for a kit without steps', async () => {
  await openManual({ hasSteps: false });

  await expectHeading('Page 1');
  expect(screen.queryByRole('tab', { name: 'Steps' })).toBeNull();
});

test('saves the position at once', async () => {
  const { services, buildId } = await openManual();

  await press('Next');

  await waitFor(async () =>
    expect(await getManualPosition(services.database, buildId)).toMatchObject({
      manualMode: 'steps',
      currentStepNo: 2,
    }),
  );
});

test('reports a position that cannot be saved, and stays readable', async () => {
  const { services } = await openManual();
  await expectHeading('Step 1 of 3');
  failStatements(services, /^update/);

  await press('Next');

  await expectVisible(/Couldn’t save your place/);
  await expectHeading('Step 2 of 3');
});

test('keeps the screen awake', async () => {
  const { services } = await openManual();

  await expectHeading('Step 1 of 3');
  expect(services.device.isKeepAwakeEnabled).toBe(true);
});

test("names each part's tick state", async () => {
  const { services, buildId, getEntry } = await seedManual();
  const targets = [getEntry('Right Leg', 'A-3')];
  await updatePartProgress(services.database, buildId, { targets, flag: 'cut', value: true });
  await openBuildDetail(services);

  await press('Manual');

  expect(await screen.findByLabelText('A-3, cut')).toBeVisible();
  expect(screen.getByLabelText('A-7, not cut')).toBeVisible();
});

describe('opening from a section', () => {
  it('shows its first step', async () => {
    await openFromSection(/^Left Leg/, 'steps', 1);
    await expectHeading('Step 3 of 3');
  });

  it('shows its page in pages mode', async () => {
    await openFromSection(/^Left Leg/, 'pages', 1);
    await expectHeading('Page 3');
  });

  it('keeps a stored step of that section', async () => {
    await openFromSection(/^Right Leg/, 'steps', 2);
    await expectHeading('Step 2 of 3');
  });

  it('keeps the stored step when the section has no steps', async () => {
    await openFromSection(/^Stand/, 'steps', 2);
    await expectHeading('Step 2 of 3');
  });

  it('can page into another section', async () => {
    await openFromSection(/^Left Leg/, 'steps', 1);
    await press('Back');
    await expectHeading('Step 2 of 3');
  });

  it('returns to the same Section Parts screen through Go to parts', async () => {
    await openFromSection(/^Left Leg/, 'steps', 1);
    await press('Go to parts');
    await press('Go back');
    expect(await screen.findByRole('button', { name: /^Resume/ })).toBeVisible();
  });
});

test('opens at the step that Find a part lists', async () => {
  await openBuildDetail((await seedManual()).services);
  await press('Find a part');
  const field = await screen.findByLabelText('Part label');
  await act(async () => fireEvent.changeText(field, 'A-4'));

  await press(/step 3/i);

  await expectHeading('Step 3 of 3');
});

describe('changing the mode', () => {
  it("shows the step's page", async () => {
    await openManual();
    await press('Next');
    await press('Pages', 'tab');
    await expectHeading('Page 2');
  });

  it("shows the page's first step", async () => {
    await openManual();
    await press('Pages', 'tab');
    await press('Page 3', 'radio');
    await press('Steps', 'tab');
    await expectHeading('Step 3 of 3');
  });

  it('returns to the same step from a page without steps', async () => {
    await openManual();
    await press('Next');
    await press('Pages', 'tab');
    await press('Page 4', 'radio');
    await press('Steps', 'tab');
    await expectHeading('Step 2 of 3');
  });
});

describe('contents', () => {
  it("jumps to a section's page", async () => {
    await openManual();
    await press('Pages', 'tab');
    await press('Contents');
    await press(/^Left Leg, Page 3/);
    await expectHeading('Page 3');
  });

  it('lists the steps that use a part', async () => {
    await openManual();
    await lookUpPart('b14');
    const rows = await screen.findAllByRole('button', { name: /^Step \d/ });
    expect(rows).toEqual([
      screen.getByRole('button', { name: /^Step 2, Right Leg/ }),
      screen.getByRole('button', { name: /^Step 3, Left Leg/ }),
    ]);
  });

  it('opens a step that was looked up', async () => {
    await openManual();
    await lookUpPart('B-14');
    await press(/^Step 3/);
    await expectHeading('Step 3 of 3');
  });

  it('says when no step uses the part', async () => {
    await openManual();
    await lookUpPart('C-1');
    await expectVisible(/No step uses “C-1”/);
  });
});

describe('the page image', () => {
  async function findPageImage() {
    await openManual({ pageCount: 1, hasSteps: false });
    await layOut('manual-canvas');
    return screen.findByTestId('page-image');
  }

  it('is not downsampled on Android', async () => {
    expect(await findPageImage()).toHaveProp('resizeMethod', 'none');
  });

  it('is laid out with every pixel, which is the size that iOS decodes', async () => {
    expect(await findPageImage()).toHaveStyle({ width: 3_000 / PixelRatio.get() });
  });

  it('gives way to an explanation when its file is missing', async () => {
    fireEvent(await findPageImage(), 'error');
    await expectVisible('This page’s photo is missing');
  });
});
