import { act, fireEvent, screen } from '@testing-library/react-native';

import { seedBuild } from '../../dev/sampleData/seedBuild';
import { EXAMPLE_ROBOT } from '../fakes/FakeCatalogApi';
import { OFFLINE_MESSAGE, openCatalog } from '../support/catalogScreen';
import type { TestServices } from '../support/createTestServices';
import { expectAbsent, expectVisible, press } from '../support/renderApp';
import { failStatements, readAllRows } from '../support/storedState';

const ADDED_MESSAGE = 'Example Robot added to backlog';
const INCOMPLETE_ROBOT = { ...EXAMPLE_ROBOT, runners: EXAMPLE_ROBOT.runners.slice(0, 1) };

async function listOneKit(record = EXAMPLE_ROBOT, arrange?: (services: TestServices) => unknown) {
  const services = await openCatalog(freshServices => {
    freshServices.catalogApi.records = [record];
    return arrange?.(freshServices);
  });
  await expectVisible(record.name);
  return services;
}

function listCompletedKit() {
  return listOneKit(EXAMPLE_ROBOT, ({ database }) =>
    seedBuild(database, { catalogId: EXAMPLE_ROBOT.catalogId, state: 'completed' }),
  );
}

async function getKitCount({ database }: TestServices) {
  return (await readAllRows(database)).kit?.length;
}

describe('adding', () => {
  test('an added kit is marked as owned', async () => {
    await listOneKit();
    await expectAbsent('Owned');

    await press('Add to backlog');

    await expectVisible(ADDED_MESSAGE);
    await expectVisible('Owned');
  });

  test('a double tap adds once', async () => {
    const services = await listOneKit();
    const getKit = jest.spyOn(services.catalogApi, 'getKit');
    const button = screen.getByRole('button', { name: 'Add to backlog' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await expectVisible(ADDED_MESSAGE);
    expect(getKit).toHaveBeenCalledTimes(1);
    expect(await getKitCount(services)).toBe(1);
  });

  test('declining "Already in collection" adds nothing', async () => {
    const services = await listCompletedKit();
    await press('Add to backlog');
    await expectVisible('Already in collection');

    await press('Cancel');

    await expectAbsent('Already in collection');
    expect(await getKitCount(services)).toBe(1);
  });

  test('"Add anyway" adds a second copy', async () => {
    const services = await listCompletedKit();
    await press('Add to backlog');

    await press('Add anyway');

    await expectVisible(ADDED_MESSAGE);
    expect(await getKitCount(services)).toBe(2);
  });

  test('cancelling the download adds nothing and shows no error', async () => {
    const services = await listOneKit();
    services.fileStore.onDownload = () => 'unresponsive';
    await press('Add to backlog');

    await press('Cancel');

    await expectAbsent('Adding Example Robot');
    await expectAbsent(/Couldn’t add/);
    expect(await getKitCount(services)).toBe(0);
  });

  test('a failed add can be retried', async () => {
    const { catalogApi } = await listOneKit();
    catalogApi.mode = 'unreachable';
    await press('Add to backlog');
    await expectVisible(`${OFFLINE_MESSAGE}.`);

    catalogApi.mode = 'available';
    await press('Retry');

    await expectVisible(ADDED_MESSAGE);
  });

  test('a failed write is shown', async () => {
    failStatements(await listOneKit(), /^insert into "build"/);

    await press('Add to backlog');

    await expectVisible(/Couldn’t add the kit. Check your storage/);
  });

  test('an incomplete kit says so once it is added', async () => {
    await listOneKit(INCOMPLETE_ROBOT);

    await press('Add to backlog');

    await expectVisible('This kit is incomplete');
  });
});

describe('the preview', () => {
  test('shows the sections, runners and pages', async () => {
    await listOneKit();

    await press(/Example Robot/);

    await expectVisible('Right Leg');
    await expectVisible('2 parts · 2 runners');
    await expectVisible('B');
    expect(screen.getByLabelText('Page 2')).toBeVisible();
  });

  test('adds the kit', async () => {
    await listOneKit();
    await press(/Example Robot/);
    await expectVisible('Right Leg');

    await press('Add to backlog');

    await expectVisible(ADDED_MESSAGE);
  });

  test('says when a kit has no part list', async () => {
    await openCatalog();

    await press(/Pocket Scout/);

    expect(await screen.findByRole('heading', { name: 'No part list yet' })).toBeVisible();
  });

  test('warns of an incomplete kit', async () => {
    await listOneKit(INCOMPLETE_ROBOT);

    await press(/Example Robot/);

    await expectVisible(/^This kit is incomplete/);
  });

  test('opens offline once it has been seen', async () => {
    const { networkMonitor, catalogApi } = await listOneKit();
    await press(/Example Robot/);
    await expectVisible('Right Leg');
    await press('Go back');
    catalogApi.mode = 'unreachable';
    await act(async () => networkMonitor.setOnline(false));
    await expectVisible('Saved results');

    await press(/Example Robot/);

    await expectVisible('Right Leg');
  });

  test('recovers from a refusal with a retry', async () => {
    const { catalogApi } = await listOneKit();
    catalogApi.mode = 'refusing';
    await press(/Example Robot/);
    await expectVisible('No saved preview');

    catalogApi.mode = 'available';
    await press('Retry');

    await expectVisible('Right Leg');
  });
});
