import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/overlay/Sheet';
import { describeColumns, FIELD_LABELS } from '@/domain/collectionCsv/describeColumns';
import type { CollectionField } from '@/domain/collectionCsv/readCollectionTable';
import type { CollectionImport } from '@/hooks/useCollectionImport';
import { SPACING } from '@/theme/metrics';

interface ColumnSheetProps {
  preview: CollectionImport;
  field: CollectionField;
  onDismiss(): void;
}

const NO_COLUMN = { index: undefined, title: 'None', example: 'Leave this field empty' };

/** Chooses the column that fills `field`. */
export function ColumnSheet({ preview, field, onDismiss }: ColumnSheetProps): ReactElement {
  const { mapping, hasHeader = true } = preview.options;
  const columns = describeColumns(preview.csv.table, hasHeader);

  function selectColumn(columnIndex: number | undefined): void {
    preview.changeOptions({ mapping: { ...mapping, [field]: columnIndex } });
    onDismiss();
  }

  return (
    <Sheet title={`Column for ${FIELD_LABELS[field]}`} isFullHeight onDismiss={onDismiss}>
      <View role="radiogroup" aria-label="Columns" style={styles.list}>
        <FlashList
          data={field === 'name' ? columns : [NO_COLUMN, ...columns]}
          renderItem={({ item: { index, title, example } }) => (
            <ListRow
              role="radio"
              aria-checked={index === mapping[field]}
              label={title}
              description={example || 'Empty'}
              accessory={index === mapping[field] && <Icon icon={Check} color="accentText" />}
              onPress={() => selectColumn(index)}
            />
          )}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { flex: 1, paddingHorizontal: SPACING.xs } });
