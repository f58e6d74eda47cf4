import Check from 'lucide-react-native/icons/check';
import { Fragment, type ReactElement } from 'react';

import { Card, Divider } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/overlay/Sheet';
import { describeColumns, FIELD_LABELS } from '@/domain/collectionCsv/describeColumns';
import type { CollectionField } from '@/domain/collectionCsv/readCollectionTable';
import type { CollectionImport } from '@/hooks/useCollectionImport';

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
  const choices = field === 'name' ? columns : [NO_COLUMN, ...columns];

  function selectColumn(columnIndex: number | undefined): void {
    preview.changeOptions({ mapping: { ...mapping, [field]: columnIndex } });
    onDismiss();
  }

  return (
    <Sheet title={`Column for ${FIELD_LABELS[field]}`} onDismiss={onDismiss}>
      <Card role="radiogroup" aria-label="Columns">
        {choices.map(({ index, title, example }, choiceIndex) => (
          <Fragment key={choiceIndex}>
            {choiceIndex > 0 && <Divider />}
            <ListRow
              role="radio"
              aria-checked={index === mapping[field]}
              label={title}
              description={example || 'Empty'}
              accessory={index === mapping[field] && <Icon icon={Check} color="accentText" />}
              onPress={() => selectColumn(index)}
            />
          </Fragment>
        ))}
      </Card>
    </Sheet>
  );
}
