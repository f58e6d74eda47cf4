import { fireEvent, screen } from '@testing-library/react-native';

import { openBuildDetail, openBuildShortcut, seedActiveBuild } from '../support/openBuild';
import { expectVisible, press } from '../support/renderApp';

const SECTIONS = { Head: 'A-1 B-14', Torso: 'A-2 B-14x2' };

test('a kit without parts offers no part tools', async () => {
  const { services } = await seedActiveBuild({});

  await openBuildDetail(services);

  expect(screen.queryByRole('button', { name: /^(Find a part|Batch|Runners)$/ })).toBeNull();
});

test("Build Detail shows the kit's notes", async () => {
  const { services } = await seedActiveBuild({ sections: SECTIONS });
  await services.database.updateTable('kit').set({ notes: 'Paint the visor first' }).execute();

  await openBuildDetail(services);

  await expectVisible('Paint the visor first');
});

test('a search without a match says so', async () => {
  await openBuildShortcut('Find a part', { sections: SECTIONS });

  fireEvent.changeText(await screen.findByLabelText('Part label'), 'C9');

  await expectVisible('No part “C9”');
});

test('a finished part that was searched for is shown although finished parts are hidden', async () => {
  await openBuildShortcut(/^Head/, { sections: SECTIONS, doneSectionCount: 1 });
  await press('Hide finished parts');
  await press('Go back');
  await press('Find a part');
  fireEvent.changeText(await screen.findByLabelText('Part label'), 'b14');

  await press('Head ×1 · Cut and cleaned');

  expect(await screen.findByRole('checkbox', { name: 'B-14 cut' })).toBeChecked();
});

test('Runners lists a runner that no section uses', async () => {
  const runners = ['A', 'Z'].map(code => ({ id: code, code, printedCode: null, colour: null }));

  await openBuildShortcut('Runners', { sections: { Head: 'A-1' }, runners });

  await expectVisible('no section uses it');
});
