import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';

import type { DraftSection } from '@/domain/kitDraft/kitDraft';
import {
  duplicateSection,
  getDuplicateName,
  moveSection,
  removeSection,
} from '@/domain/kitDraft/sectionEdits';
import { editDraft, editDraftWithUndo, getDraft } from '@/stores/useKitDraftStore';
import { showMenu } from '@/stores/useOverlayStore';

export function showSectionMenu(
  section: DraftSection,
  onRename: (section: DraftSection) => void,
): void {
  const { sections } = getDraft();
  const index = sections.findIndex(({ id }) => id === section.id);
  const moveItems = [
    { label: 'Move up', icon: ArrowUp, toIndex: index - 1 },
    { label: 'Move down', icon: ArrowDown, toIndex: index + 1 },
  ]
    .filter(({ toIndex }) => sections[toIndex] !== undefined)
    .map(({ toIndex, ...item }) => ({
      ...item,
      onPress: () => editDraft(draft => moveSection(draft, index, toIndex)),
    }));

  showMenu({
    title: section.name,
    items: [
      { label: 'Rename', icon: Pencil, onPress: () => onRename(section) },
      {
        label: 'Duplicate',
        description: `As “${getDuplicateName(section.name)}”, with the same parts`,
        icon: Copy,
        onPress: () => editDraft(draft => duplicateSection(draft, section.id)),
      },
      ...moveItems,
      {
        label: 'Delete',
        icon: Trash2,
        isDestructive: true,
        onPress: () =>
          editDraftWithUndo(`Deleted ${section.name}`, draft => removeSection(draft, section.id)),
      },
    ],
  });
}
