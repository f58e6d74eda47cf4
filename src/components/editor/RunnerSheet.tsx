import { zodResolver } from '@hookform/resolvers/zod';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { v7 as createId } from 'uuid';

import { Button } from '@/components/common/Button';
import { PrimaryButton } from '@/components/common/PrimaryButton';
import { Row } from '@/components/common/Row';
import { RunnerBadge } from '@/components/kit/RunnerBadge';
import { Sheet } from '@/components/overlay/Sheet';
import { formatCount } from '@/domain/formatText';
import type { Runner } from '@/domain/kit';
import { createRunnerFormSchema, getCodeText } from '@/domain/kitDraft/fieldSchemas';
import { putRunner, removeRunner, suggestRunnerCode } from '@/domain/kitDraft/runnerEdits';
import { shortenRunnerCode } from '@/domain/runnerCodes';
import { editDraft, editDraftWithUndo, getDraft, useDraft } from '@/stores/useKitDraftStore';
import { SPACING } from '@/theme/metrics';

import { ColourPicker } from './ColourPicker';
import { FormTextField } from './FormTextField';

interface RunnerSheetProps {
  /** Absent for a new runner. */
  runner?: Runner;
  onSaved?(runnerId: string): void;
  onDismiss(): void;
}

export function RunnerSheet(props: RunnerSheetProps): ReactElement {
  const { runner, onDismiss } = props;
  const runnerCount = useDraft(draft => draft.runners.length);
  return (
    <Sheet title={runner ? `Runner ${runner.code}` : 'Add runner'} onDismiss={onDismiss}>
      <RunnerForm key={runnerCount} {...props} />
    </Sheet>
  );
}

function deleteRunner(runner: Runner): void {
  const parts = getDraft().sections.flatMap(section => section.parts);
  const partCount = parts.filter(part => part.runnerId === runner.id).length;
  const withParts = partCount > 0 ? ` and ${formatCount(partCount, 'part')}` : '';
  editDraftWithUndo(`Deleted runner ${runner.code}${withParts}`, draft =>
    removeRunner(draft, runner.id),
  );
}

function RunnerForm({ runner, onSaved, onDismiss }: RunnerSheetProps): ReactElement {
  const runners = useDraft(draft => draft.runners);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createRunnerFormSchema(runners, runner)),
    defaultValues: {
      codeText: runner ? getCodeText(runner) : suggestRunnerCode(runners),
      colour: runner?.colour ?? null,
    },
  });
  const [codeText, colour] = useWatch({ control, name: ['codeText', 'colour'] });
  const keepsCode = runner !== undefined && codeText === getCodeText(runner);
  const { code } = keepsCode ? runner : shortenRunnerCode(codeText);

  function submit({ staysOpen }: { staysOpen: boolean }): void {
    void handleSubmit(form => {
      const runnerId = runner?.id ?? createId();
      if (!editDraft(draft => putRunner(draft, form, runnerId))) return;
      onSaved?.(runnerId);
      if (!staysOpen) onDismiss();
    })();
  }

  return (
    <>
      <Row style={styles.codeRow}>
        <View style={styles.fill}>
          <FormTextField
            control={control}
            name="codeText"
            label="Runner code"
            hint="As on its tag, like A, B1 or PC-002"
            autoCapitalize="characters"
            selectTextOnFocus
          />
        </View>
        <RunnerBadge runner={{ code, colour }} size={72} />
      </Row>
      <Controller
        control={control}
        name="colour"
        render={({ field }) => (
          <ColourPicker selectedColour={field.value} onSelect={field.onChange} />
        )}
      />
      <PrimaryButton label="Save runner" onPress={() => submit({ staysOpen: false })} />
      {runner ? (
        <Button
          label="Delete runner"
          icon={Trash2}
          variant="link"
          onPress={() => {
            onDismiss();
            deleteRunner(runner);
          }}
        />
      ) : (
        <Button
          label="Save and add another"
          variant="link"
          onPress={() => submit({ staysOpen: true })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  codeRow: { alignItems: 'flex-start', columnGap: SPACING.base },
  fill: { flex: 1 },
});
