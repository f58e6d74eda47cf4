import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { v7 as createId } from 'uuid';
import { useShallow } from 'zustand/react/shallow';

import { Chip } from '@/components/common/Chip';
import { PrimaryButton } from '@/components/common/PrimaryButton';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/overlay/Sheet';
import { sectionFormSchema } from '@/domain/kitDraft/fieldSchemas';
import type { DraftSection } from '@/domain/kitDraft/kitDraft';
import { addSection, suggestSectionNames, updateSection } from '@/domain/kitDraft/sectionEdits';
import { editDraft, useDraft } from '@/stores/useKitDraftStore';
import { SPACING } from '@/theme/metrics';

import { FormTextField } from './FormTextField';

interface SectionNameSheetProps {
  /** Absent for a new section. */
  section?: DraftSection;
  onAdded?(sectionId: string): void;
  onDismiss(): void;
}

export function SectionNameSheet(props: SectionNameSheetProps): ReactElement {
  return (
    <Sheet title={props.section ? 'Rename section' : 'Add section'} onDismiss={props.onDismiss}>
      <SectionNameForm {...props} />
    </Sheet>
  );
}

function SectionNameForm({ section, onAdded, onDismiss }: SectionNameSheetProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(sectionFormSchema),
    defaultValues: { name: section?.name ?? '' },
  });

  function saveName(name: string): void {
    onDismiss();
    if (section) {
      editDraft(draft => updateSection(draft, section.id, () => ({ name })));
    } else {
      const sectionId = createId();
      if (editDraft(draft => addSection(draft, name, sectionId))) onAdded?.(sectionId);
    }
  }

  const submit = (): void => void handleSubmit(({ name }) => saveName(name))();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Section name"
        placeholder="As the manual calls it"
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      <CommonSectionNames onSelect={saveName} />
      <PrimaryButton label="Save section" onPress={submit} />
    </>
  );
}

export function CommonSectionNames({ onSelect }: { onSelect(name: string): void }): ReactElement {
  const names = useDraft(useShallow(suggestSectionNames));
  return (
    <Row isWrapping style={styles.chips}>
      {names.map(name => (
        <Chip key={name} label={`+ ${name}`} onPress={() => onSelect(name)} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: SPACING.xs + 2, rowGap: 0 },
});
