import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { type ReactElement, useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { type FlatList, Keyboard, StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { PrimaryButton } from '@/components/common/PrimaryButton';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { DraftSectionList } from '@/components/editor/DraftSectionList';
import { KitDetailsFields } from '@/components/editor/KitDetailsFields';
import { KitSummary } from '@/components/editor/KitSummary';
import { ManualPhotosCard } from '@/components/editor/ManualPhotosCard';
import { RestoredDraftNotice } from '@/components/editor/RestoredDraftNotice';
import { RunnersCard } from '@/components/editor/RunnersCard';
import { kitDetailsSchema } from '@/domain/kitDraft/fieldSchemas';
import { useEditorExit } from '@/hooks/editor/useEditorExit';
import { useOpenedDraft } from '@/hooks/editor/useOpenedDraft';
import type { OpenedDraft } from '@/services/kitDraft/draftStorage';
import { editDraft } from '@/stores/useKitDraftStore';

export function KitEditorScreen({
  route,
}: StaticScreenProps<{ kitId?: string; initialName?: string } | undefined>): ReactElement {
  const draftQuery = useOpenedDraft(route.params);
  return (
    <Screen>
      <StackHeader title={route.params?.kitId ? 'Edit kit' : 'New kit'} />
      <QueryContent query={draftQuery}>{opened => <KitEditor {...opened} />}</QueryContent>
    </Screen>
  );
}

function KitEditor({ draft, baseline, isRestored }: OpenedDraft): ReactElement {
  const navigation = useNavigation();
  const listRef = useRef<FlatList<string>>(null);
  const { save, isSaving } = useEditorExit();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(kitDetailsSchema),
    defaultValues: { name: draft.name, scale: draft.scale },
  });

  const { pendingList } = draft;
  useEffect(() => {
    if (pendingList) navigation.navigate('PartListImport', { sectionId: pendingList.sectionId });
  }, [navigation, pendingList]);

  function startOver(): void {
    editDraft(() => baseline);
    reset({ name: baseline.name, scale: baseline.scale });
  }

  const submit = handleSubmit(
    () => {
      Keyboard.dismiss();
      save();
    },
    () => listRef.current?.scrollToOffset({ offset: 0 }),
  );

  return (
    <View style={[styles.editor, isSaving && styles.locked]}>
      <DraftSectionList
        ref={listRef}
        header={
          <>
            {isRestored && <RestoredDraftNotice onStartOver={startOver} />}
            <KitSummary />
            <KitDetailsFields control={control} />
            <Card>
              <ListRow
                label="Type or paste a list"
                description="A whole kit at once, or a CSV file"
                icon={ClipboardPaste}
                onPress={() => navigation.navigate('PartListImport', {})}
              />
            </Card>
            <RunnersCard />
          </>
        }
        footer={<ManualPhotosCard />}
      />
      <ScreenFooter>
        <PrimaryButton
          label="Save"
          icon={Check}
          disabled={isSaving}
          onPress={() => void submit()}
        />
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
  locked: { pointerEvents: 'none' },
});
