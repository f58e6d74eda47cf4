import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';
import { v7 as createId } from 'uuid';

import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { NoRunnersState } from '@/components/editor/NoRunnersState';
import { NumberPanel } from '@/components/editor/NumberPanel';
import { PartSheet } from '@/components/editor/PartSheet';
import { RunnerSheet } from '@/components/editor/RunnerSheet';
import { SectionNameSheet } from '@/components/editor/SectionNameSheet';
import { SectionPartList } from '@/components/editor/SectionPartList';
import { joinDetails } from '@/domain/formatText';
import type { PartKey } from '@/domain/kitDraft/kitDraft';
import { isSamePart, labelParts } from '@/domain/kitDraft/partEdits';
import { duplicateSection, getDuplicateName } from '@/domain/kitDraft/sectionEdits';
import { editDraft, useKitDraftStore } from '@/stores/useKitDraftStore';
import { showToast } from '@/stores/useOverlayStore';

export function SectionEditorScreen({
  route,
}: StaticScreenProps<{ sectionId: string }>): ReactElement {
  const navigation = useNavigation();
  const { name: kitName, runners, sections } = useKitDraftStore(state => state.draft);
  const [doubledSectionId, setDoubledSectionId] = useState<string | null>(null);
  const [editedPartKey, setEditedPartKey] = useState<PartKey | null>(null);
  const [sheet, setSheet] = useState<'section' | 'runner' | null>(null);

  const sectionIndex = sections.findIndex(({ id }) => id === route.params.sectionId);
  const section = sections[sectionIndex];
  const parts = useMemo(() => labelParts(section?.parts ?? [], runners), [section, runners]);
  if (!section) return <MissingSection />;

  const nextSection = sections[sectionIndex + 1];
  const isDoubling = doubledSectionId === section.id;
  const editedPart = editedPartKey && parts.find(part => isSamePart(part, editedPartKey));
  const openSection = (sectionId: string): void => navigation.setParams({ sectionId });

  const openDuplicate = (): void => {
    const copyId = createId();
    if (!editDraft(draft => duplicateSection(draft, section.id, copyId))) return;
    openSection(copyId);
    showToast({ message: `Duplicated as ${getDuplicateName(section.name)}` });
  };

  // As a tab bar does, the number panel extends under the home bar and takes the bottom inset.
  return (
    <Screen isTab={runners.length > 0}>
      <StackHeader
        title={section.name}
        subtitle={joinDetails(`Section ${sectionIndex + 1} of ${sections.length}`, kitName.trim())}
      >
        <IconButton label="Duplicate section" icon={Copy} onPress={openDuplicate} />
        <IconButton
          label={nextSection ? 'Next section' : 'Add section'}
          icon={nextSection ? ArrowRight : Plus}
          variant="filled"
          onPress={() => (nextSection ? openSection(nextSection.id) : setSheet('section'))}
        />
      </StackHeader>
      {runners.length === 0 ? (
        <NoRunnersState sectionId={section.id} onAddRunner={() => setSheet('runner')} />
      ) : (
        <SectionPartList
          key={section.id}
          sectionId={section.id}
          parts={parts}
          isDoubling={isDoubling}
          onEditPart={setEditedPartKey}
        />
      )}
      <NumberPanel
        section={section}
        isDoubling={isDoubling}
        onToggleDoubling={() => setDoubledSectionId(isDoubling ? null : section.id)}
        onEditPart={setEditedPartKey}
      />
      {editedPart && (
        <PartSheet
          sectionId={section.id}
          part={editedPart}
          onDismiss={() => setEditedPartKey(null)}
        />
      )}
      {sheet === 'runner' && <RunnerSheet onDismiss={() => setSheet(null)} />}
      {sheet === 'section' && (
        <SectionNameSheet onAdded={openSection} onDismiss={() => setSheet(null)} />
      )}
    </Screen>
  );
}

/** An undo can remove the open section, if a pasted list created it. */
function MissingSection(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Section" />
      <EmptyState title="This section was removed" message="Go back to choose another." />
    </Screen>
  );
}
