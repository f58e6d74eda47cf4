import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { TextField, type TextFieldProps } from '@/components/common/TextField';
import { getNotesError } from '@/domain/collection/notes';
import { LIMITS } from '@/domain/limits';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useSaveKitNotes } from '@/hooks/useKitDetails';

const WRITE_ERROR = 'Your latest changes aren’t saved yet.';

interface NotesFieldProps extends Pick<TextFieldProps, 'ref'> {
  kitId: string;
  initialNotes: string;
}

/** Stores every change at once. The screen asks before it closes on text that is not stored. */
export function NotesField({ kitId, initialNotes, ref }: NotesFieldProps): ReactElement {
  const [notes, setNotes] = useState(initialNotes);
  const { mutate: saveNotes, isError: hasWriteFailed } = useSaveKitNotes(kitId);
  const lengthError = getNotesError(notes);
  const error = lengthError ?? (hasWriteFailed ? WRITE_ERROR : undefined);

  useDiscardConfirmation(error !== undefined, {
    title: 'Leave without your latest notes?',
    message: 'Your latest changes aren’t saved. The notes go back to how they were before.',
    confirmLabel: 'Discard changes',
  });

  function changeNotes(text: string): void {
    setNotes(text);
    if (getNotesError(text) === null) saveNotes(text);
  }

  return (
    <>
      <TextField
        ref={ref}
        label="Notes"
        placeholder="Paints, decals, where the box is, what to do differently next time"
        multiline
        value={notes}
        error={error}
        hint={`Saved as you type · ${notes.length}/${LIMITS.noteLength}`}
        style={styles.input}
        onChangeText={changeNotes}
      />
      {error === WRITE_ERROR && (
        <Button label="Try again" icon={RotateCw} onPress={() => saveNotes(notes)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Longer notes scroll inside the field, which therefore always fits above the keyboard.
  input: { height: 148 },
});
