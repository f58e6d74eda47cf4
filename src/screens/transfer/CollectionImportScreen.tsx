import { FlashList } from '@shopify/flash-list';
import { xor } from 'es-toolkit';
import { type ReactElement, useEffect, useState } from 'react';

import { Screen, ScreenFooter } from '@/components/common/Screen';
import { LIST_PADDING } from '@/components/common/ScrollContent';
import { StackHeader } from '@/components/common/StackHeader';
import { ColumnSheet } from '@/components/transfer/ColumnSheet';
import { ImportAction } from '@/components/transfer/ImportAction';
import { ImportKitRow } from '@/components/transfer/ImportKitRow';
import { ImportOverview } from '@/components/transfer/ImportOverview';
import { SelectionBar } from '@/components/transfer/SelectionBar';
import { applyImportChoices } from '@/domain/collectionCsv/importChoices';
import type { CollectionField } from '@/domain/collectionCsv/readCollectionTable';
import type { Grade } from '@/domain/kit';
import { useCollectionImport } from '@/hooks/useCollectionImport';
import type { CollectionCsv } from '@/services/transfer/collectionCsv';
import { useCollectionImportStore } from '@/stores/useCollectionImportStore';

export function CollectionImportScreen(): ReactElement {
  // The screen takes the file out of the store, so that closing the screen frees its memory.
  const [csv] = useState(() => useCollectionImportStore.getState().csv);
  useEffect(() => useCollectionImportStore.setState({ csv: null }), []);
  if (csv === null) throw new Error('CollectionImport requires csv in useCollectionImportStore');
  return (
    <Screen>
      <StackHeader title="Import collection" subtitle={csv.fileName} />
      <ImportPreview csv={csv} />
    </Screen>
  );
}

function ImportPreview({ csv }: { csv: CollectionCsv }): ReactElement {
  const preview = useCollectionImport(csv);
  const { parsed, grades, segment } = preview;
  const [editedField, setEditedField] = useState<CollectionField | null>(null);
  const [selectedLineNumbers, setSelectedLineNumbers] = useState<number[]>([]);

  function setSelectionGrade(grade: Grade): void {
    const byLineNumber = new Map(grades.byLineNumber);
    for (const lineNumber of selectedLineNumbers) byLineNumber.set(lineNumber, grade);
    preview.changeGrades({ byLineNumber });
    setSelectedLineNumbers([]);
  }

  return (
    <>
      <FlashList
        data={parsed.entries}
        keyExtractor={entry => String(entry.lineNumber)}
        renderItem={({ item, index }) => (
          <ImportKitRow
            kit={applyImportChoices(item, { grades, state: segment })}
            isFirst={index === 0}
            isLast={index === parsed.entries.length - 1}
            isSelected={selectedLineNumbers.includes(item.lineNumber)}
            onPress={() => setSelectedLineNumbers(current => xor(current, [item.lineNumber]))}
          />
        )}
        ListHeaderComponent={<ImportOverview preview={preview} onEditField={setEditedField} />}
        contentContainerStyle={LIST_PADDING}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <ScreenFooter>
        {selectedLineNumbers.length > 0 ? (
          <SelectionBar
            kitCount={selectedLineNumbers.length}
            onSelectGrade={setSelectionGrade}
            onClear={() => setSelectedLineNumbers([])}
          />
        ) : (
          <ImportAction preview={preview} onEditField={setEditedField} />
        )}
      </ScreenFooter>
      {editedField && (
        <ColumnSheet preview={preview} field={editedField} onDismiss={() => setEditedField(null)} />
      )}
    </>
  );
}
