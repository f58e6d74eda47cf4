import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { PrimaryButton } from '@/components/common/PrimaryButton';
import { Row } from '@/components/common/Row';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TextField } from '@/components/common/TextField';
import { Sheet } from '@/components/overlay/Sheet';
import { LIMITS } from '@/domain/limits';
import { DEFECT_KINDS, DEFECT_LABELS, type DefectKind, type PartDefect } from '@/domain/partDefect';
import type { PartGroup } from '@/domain/runnerGroups';
import { useSetDefect } from '@/hooks/useDefects';
import { requestConfirmation } from '@/stores/useOverlayStore';

const KIND_SEGMENTS = DEFECT_KINDS.map(value => ({ value, label: DEFECT_LABELS[value] }));

interface DefectSheetProps {
  buildId: string;
  part: PartGroup;
  /** The stored defect, if the part has one. */
  defect: PartDefect | undefined;
  initialKind: DefectKind;
  onDismiss(): void;
}

export function DefectSheet({
  buildId,
  part,
  defect,
  initialKind,
  onDismiss,
}: DefectSheetProps): ReactElement {
  const storedNote = defect?.note ?? '';
  const { mutate, isPending } = useSetDefect(buildId, part.partId);
  const { control, getValues } = useForm<PartDefect>({
    defaultValues: { kind: initialKind, note: storedNote },
  });

  function saveDefect(): void {
    const { kind, note } = getValues();
    mutate({ kind, note: note.trim() }, { onSuccess: onDismiss });
  }

  async function confirmDismissal(): Promise<void> {
    const canDismiss =
      getValues('note').trim() === storedNote ||
      (await requestConfirmation({
        title: 'Discard this note?',
        confirmLabel: 'Discard',
        dismissLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canDismiss) onDismiss();
  }

  return (
    <Sheet
      title={`Flag ${part.label}`}
      onDismiss={() => void confirmDismissal()}
      footer={
        <Row isWrapping>
          {defect && (
            <Button
              label="Remove flag"
              variant="pill"
              disabled={isPending}
              style={styles.button}
              onPress={() => mutate(null, { onSuccess: onDismiss })}
            />
          )}
          <PrimaryButton
            label="Save flag"
            icon={Flag}
            disabled={isPending}
            style={styles.button}
            onPress={saveDefect}
          />
        </Row>
      }
    >
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <SegmentedControl
            segments={KIND_SEGMENTS}
            selectedValue={field.value}
            onSelect={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="note"
        render={({ field }) => (
          <TextField
            label="Note"
            placeholder="What happened, and how many do you need?"
            multiline
            maxLength={LIMITS.noteLength}
            value={field.value}
            style={styles.note}
            onChangeText={field.onChange}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  note: { minHeight: 72, maxHeight: 160 },
});
