import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { type CollectionSegment, getSegment } from '@/domain/collection/segments';
import {
  applyImportChoices,
  DEFAULT_GRADE_CHOICES,
  type GradeChoices,
} from '@/domain/collectionCsv/importChoices';
import {
  type CollectionOptions,
  parseCollectionRows,
  type ParsedCollection,
} from '@/domain/collectionCsv/parseCollectionRows';
import { formatCount } from '@/domain/formatText';
import type { Services } from '@/services/Services';
import { type CollectionCsv, importCollectionKits } from '@/services/transfer/collectionCsv';
import { showToast } from '@/stores/useOverlayStore';

import { runLongTask } from './runLongTask';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useLocalMutation } from './useLocalMutation';

export interface CollectionImport {
  csv: CollectionCsv;
  options: CollectionOptions;
  parsed: ParsedCollection;
  grades: GradeChoices;
  segment: CollectionSegment;
  changeOptions(changes: Partial<CollectionOptions>): void;
  changeGrades(changes: Partial<GradeChoices>): void;
  setSegment(segment: CollectionSegment): void;
  importKits(): void;
}

const NO_ROWS: ParsedCollection = { entries: [], problems: [], notices: [], ambiguousDate: null };

/** Holds the preview's choices. Only a change of `options` reads the rows again. */
export function useCollectionImport(csv: CollectionCsv): CollectionImport {
  const navigation = useNavigation();
  const { table, contentHash } = csv;
  const [options, setOptions] = useState<CollectionOptions>({
    mapping: table.mapping,
    hasHeader: table.isHeaderRecognized,
  });
  const [grades, setGrades] = useState(DEFAULT_GRADE_CHOICES);
  const [segment, setSegment] = useState<CollectionSegment>('backlog');
  const parsed = useMemo(
    () => (options.mapping.name === undefined ? NO_ROWS : parseCollectionRows(table, options)),
    [table, options],
  );

  async function writeKits(services: Services): Promise<void> {
    const kits = parsed.entries.map(entry => applyImportChoices(entry, { grades, state: segment }));
    await runLongTask({ title: 'Importing kits', isCancellable: true }, task =>
      importCollectionKits(services, { kits, contentHash }, task),
    );
    const params = { segment: getSegment(kits[0]?.state ?? segment) };
    navigation.navigate('Tabs', { screen: 'Collection', params }, { pop: true });
    showToast({ message: `${formatCount(kits.length, 'kit')} imported` });
  }

  const { mutate, isPending, isSuccess } = useLocalMutation({
    write: writeKits,
    failureTitle: 'Couldn’t import the kits',
  });
  const isSubmitted = isPending || isSuccess;
  useDiscardConfirmation(grades !== DEFAULT_GRADE_CHOICES && !isSubmitted, {
    title: 'Leave without importing?',
    message: 'The grades that you set here are not kept.',
    confirmLabel: 'Leave',
  });

  return {
    csv,
    options,
    parsed,
    grades,
    segment,
    changeOptions: changes => setOptions({ ...options, ...changes }),
    changeGrades: changes => setGrades({ ...grades, ...changes }),
    setSegment,
    importKits: () => {
      if (!isSubmitted) mutate();
    },
  };
}
