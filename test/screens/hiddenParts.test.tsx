import { act, screen } from '@testing-library/react-native';

import { openBuildShortcut } from '../support/openBuild';
import { expectAbsent, expectVisible, press } from '../support/renderApp';

const SECTIONS = { Head: 'A-1 A-2 B-1', Torso: 'A-3' };

async function finishPart(label: string) {
  await press(`${label} cut`, 'checkbox');
  await press(`${label} cleaned`, 'checkbox');
}

function advanceTime(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

async function openSectionWithHiding() {
  await openBuildShortcut('Resume Head', { sections: SECTIONS });
  await press('Hide finished parts');
  await screen.findByRole('button', { name: 'Show finished parts' });
}

test('a runner whose parts are all finished is hidden with them', async () => {
  await openBuildShortcut('Resume Head', { sections: SECTIONS });
  await finishPart('B-1');

  await press('Hide finished parts');

  await expectAbsent('Runner B');
  await expectVisible('Show 1 finished part');
});

test('a section whose parts are all hidden offers to show them', async () => {
  await openBuildShortcut(/^Head/, { sections: SECTIONS, doneSectionCount: 1 });
  await press('Hide finished parts');
  await expectVisible('All cut and cleaned');

  await press('Show 3 finished parts');

  await expectVisible('A-1');
});

describe('while ticking', () => {
  beforeEach(async () => {
    await openSectionWithHiding();
    jest.useFakeTimers();
  });
  afterEach(() => jest.useRealTimers());

  test('a finished row stays for as long as ticks keep coming', async () => {
    await finishPart('A-1');
    await advanceTime(1_000);
    await press('A-2 cut', 'checkbox');

    await advanceTime(1_000);

    expect(screen.getByText('A-1')).toBeVisible();
  });

  test('a finished row is hidden once the ticks pause', async () => {
    await finishPart('A-1');

    await advanceTime(2_000);

    expect(screen.queryByText('A-1')).toBeNull();
  });

  test('a tap just after the rows have moved ticks nothing', async () => {
    await finishPart('A-1');
    await advanceTime(1_600);

    await press('A-2 cut', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'A-2 cut' })).not.toBeChecked();
  });

  test('taps count again a moment after the rows have moved', async () => {
    await finishPart('A-1');
    await advanceTime(1_600);
    await advanceTime(400);

    await press('A-2 cut', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'A-2 cut' })).toBeChecked();
  });
});
