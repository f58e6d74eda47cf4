import { screen, waitFor } from '@testing-library/react-native';
import { format, subYears } from 'date-fns';

import { getKitNotes } from '@/database/repositories/kitDetailsRepository';
import { LIMITS } from '@/domain/limits';

import { chooseKitMenuItem, enterText, openCompletedBuild } from '../support/collectionScreen';
import { expectAbsent, expectVisible, press } from '../support/renderApp';
import { failStatements } from '../support/storedState';

async function openKitDetails() {
  const build = await openCompletedBuild({ daysSinceStart: 0, daysSinceActivity: 0 });
  await chooseKitMenuItem('Notes and photo');
  await screen.findByLabelText('Notes');
  return build;
}

test('stores notes as they are typed', async () => {
  const { services, kitId } = await openKitDetails();

  await enterText('Notes', 'Matte');
  await enterText('Notes', 'Matte top coat');

  await waitFor(async () =>
    expect(await getKitNotes(services.database, kitId)).toBe('Matte top coat'),
  );
});

test('notes past the limit are refused and stay in the field', async () => {
  const { services, kitId } = await openKitDetails();
  const notes = 'a'.repeat(LIMITS.noteLength + 3);

  await enterText('Notes', notes);

  await expectVisible('Notes can have up to 2000 characters. Remove 3 characters to save them.');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue(notes);
  expect(await getKitNotes(services.database, kitId)).toBe('');
});

test('asks before closing on notes whose write failed', async () => {
  const { services } = await openKitDetails();
  failStatements(services, /^update/);
  await enterText('Notes', 'Matte top coat');
  await expectVisible('Your latest changes aren’t saved yet.');

  await press('Go back');
  await press('Keep editing');

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Matte top coat');
});

test('closes once unsaved notes are discarded', async () => {
  await openKitDetails();
  await enterText('Notes', 'a'.repeat(LIMITS.noteLength + 1));

  await press('Go back');
  await press('Discard changes');

  expect(await screen.findByRole('button', { name: 'Add kit' })).toBeVisible();
});

test('a failed write of the notes can be repeated', async () => {
  const { services, kitId } = await openKitDetails();
  failStatements(services, /^update/);
  await enterText('Notes', 'Matte top coat');
  await screen.findByRole('button', { name: 'Try again' });
  services.databaseFile.onStatement = () => {};

  await press('Try again');

  await expectAbsent('Try again');
  expect(await getKitNotes(services.database, kitId)).toBe('Matte top coat');
});

test('the calendar offers no completion before the start or after today', async () => {
  await openKitDetails();

  await press('Completion date');

  const days = await screen.findAllByRole('radio', { disabled: false });
  expect(days).toHaveLength(1);
  expect(days[0]).toHaveAccessibleName(format(new Date(), 'd MMMM yyyy'));
});

test('the calendar steps back by a year', async () => {
  await openKitDetails();
  await press('Start date');

  await press('Previous year');

  expect(await screen.findByText(format(subYears(new Date(), 1), 'MMM yyyy'))).toBeOnTheScreen();
});

test('a completion date can be made unknown', async () => {
  await openKitDetails();
  await press('Completion date');

  await press('I don’t know the date');
  await press('Go back');

  await expectVisible('Date unknown');
});

test('a denied camera permission offers the system settings', async () => {
  const { services } = await openKitDetails();
  services.photoPicker.queueStatus('permission_denied');

  await press('Take a photo');

  expect(await screen.findByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
});
