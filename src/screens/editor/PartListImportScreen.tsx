import type { StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { PrimaryButton } from '@/components/common/PrimaryButton';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import { LIST_PADDING } from '@/components/common/ScrollContent';
import { StackHeader } from '@/components/common/StackHeader';
import { TextField } from '@/components/common/TextField';
import { createPreviewRows } from '@/components/editor/createPreviewRows';
import { NotationGuide } from '@/components/editor/NotationGuide';
import { PreviewRowView } from '@/components/editor/PreviewRowView';
import { findSection } from '@/domain/kitDraft/kitDraft';
import { useListImport } from '@/hooks/editor/useListImport';
import { useDraft } from '@/stores/useKitDraftStore';
import { SPACING } from '@/theme/metrics';
import { FONTS } from '@/theme/typography';

/** Without `sectionId`, parts that the list puts in no section make a new one. */
export function PartListImportScreen({
  route,
}: StaticScreenProps<{ sectionId?: string }>): ReactElement {
  const { sectionId } = route.params;
  const sectionName = useDraft(draft => findSection(draft, sectionId)?.name);
  const { text, plan, setText, answerAmbiguity, pickFile, addParts } = useListImport(sectionId);
  const rows = useMemo(() => createPreviewRows(plan), [plan]);
  return (
    <Screen>
      <StackHeader title="Type or paste a list" subtitle={sectionName ?? 'Whole kit'} />
      <FlashList
        data={rows}
        getItemType={row => row.type}
        renderItem={({ item }) => <PreviewRowView row={item} onAnswer={answerAmbiguity} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={LIST_PADDING}
        ListHeaderComponent={
          <View style={styles.header}>
            <TextField
              label="Part list"
              placeholder={sectionName ? 'A-3, B-14 x2' : 'Right Leg: A-3, B-14 x2'}
              value={text}
              multiline
              autoCorrect={false}
              spellCheck={false}
              autoCapitalize="none"
              style={styles.input}
              onChangeText={setText}
            />
            <Button label="Choose a CSV file" icon={FileSpreadsheet} onPress={pickFile} />
          </View>
        }
        ListEmptyComponent={NotationGuide}
      />
      <ScreenFooter>
        <PrimaryButton
          label="Add parts"
          icon={Plus}
          disabled={text === ''}
          onPress={() => void addParts()}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  input: { height: 136, fontFamily: FONTS.mono },
});
