import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { type FlatList, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/common/Button';
import { ReorderableList } from '@/components/common/ReorderableList';
import { Row } from '@/components/common/Row';
import { LIST_PADDING } from '@/components/common/ScrollContent';
import { SectionTitle } from '@/components/common/SectionTitle';
import type { DraftSection } from '@/domain/kitDraft/kitDraft';
import { addSection, moveSection } from '@/domain/kitDraft/sectionEdits';
import { editDraft, useDraft } from '@/stores/useKitDraftStore';
import { SPACING } from '@/theme/metrics';

import { DraftSectionRow } from './DraftSectionRow';
import { CommonSectionNames, SectionNameSheet } from './SectionNameSheet';

/** In screen heights. The default of 21 would mount all of 200 sections. */
const WINDOW_SIZE = 3;

interface DraftSectionListProps {
  ref: Ref<FlatList<string>>;
  header: ReactNode;
  footer: ReactNode;
}

/** The editor's scrolling content. Each row reads its own section, so a part changes one row. */
export function DraftSectionList({ ref, header, footer }: DraftSectionListProps): ReactElement {
  const navigation = useNavigation();
  const sectionIds = useDraft(useShallow(draft => draft.sections.map(section => section.id)));
  const sectionCount = sectionIds.length;
  const [sheet, setSheet] = useState<{ section?: DraftSection } | null>(null);
  return (
    <>
      <ReorderableList
        ref={ref}
        data={sectionIds}
        keyExtractor={sectionId => sectionId}
        getItemName={(_sectionId, index) => `section ${index + 1}`}
        renderItem={({ item, index, handle }) => (
          <DraftSectionRow
            sectionId={item}
            sectionNo={index + 1}
            isLast={index === sectionCount - 1}
            handle={handle}
            onRename={section => setSheet({ section })}
          />
        )}
        windowSize={WINDOW_SIZE}
        contentContainerStyle={LIST_PADDING}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <Row style={styles.titleRow}>
              <SectionTitle
                title="Sections"
                detail={sectionCount > 0 ? `${sectionCount}` : undefined}
              />
              <Button label="Add section" icon={Plus} variant="link" onPress={() => setSheet({})} />
            </Row>
          </View>
        }
        ListFooterComponent={
          <View style={[styles.footer, sectionCount > 0 && styles.afterRows]}>
            <CommonSectionNames onSelect={name => editDraft(draft => addSection(draft, name))} />
            {footer}
          </View>
        }
        onMove={(fromIndex, toIndex) => editDraft(draft => moveSection(draft, fromIndex, toIndex))}
      />
      {sheet && (
        <SectionNameSheet
          section={sheet.section}
          onAdded={sectionId => navigation.navigate('SectionEditor', { sectionId })}
          onDismiss={() => setSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.xs },
  titleRow: { flexWrap: 'wrap', justifyContent: 'space-between', marginRight: -SPACING.sm },
  footer: { gap: SPACING.md },
  afterRows: { paddingTop: SPACING.sm },
});
