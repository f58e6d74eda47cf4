import { partition } from 'es-toolkit';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { SwitchRow } from '@/components/common/ListRow';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { FIELD_LABELS, getColumnTitle } from '@/domain/collectionCsv/describeColumns';
import { COLLECTION_FIELDS } from '@/domain/collectionCsv/readCollectionTable';
import { SPACING, TOUCH_TARGET } from '@/theme/metrics';

import type { PreviewProps } from './ImportOverview';
import { ImportSection } from './ImportSection';

/** Shows the column that fills each field, and offers the fields that have none. */
export function ColumnChoices({ preview, onEditField }: PreviewProps): ReactElement {
  const { table } = preview.csv;
  const { mapping, hasHeader = true } = preview.options;
  const [listedFields, unusedFields] = partition(
    COLLECTION_FIELDS,
    field => field === 'name' || mapping[field] !== undefined,
  );
  return (
    <ImportSection title="Columns">
      <Card>
        {!table.isHeaderRecognized && (
          <>
            <SwitchRow
              label="First row holds column titles"
              isOn={hasHeader}
              onChange={isOn => preview.changeOptions({ hasHeader: isOn })}
            />
            <Divider />
          </>
        )}
        {listedFields.map((field, index) => {
          const columnIndex = mapping[field];
          return (
            <Fragment key={field}>
              {index > 0 && <Divider />}
              <FieldRow
                label={FIELD_LABELS[field]}
                columnTitle={
                  columnIndex === undefined
                    ? 'Not chosen'
                    : getColumnTitle(table, hasHeader, columnIndex)
                }
                onPress={() => onEditField(field)}
              />
            </Fragment>
          );
        })}
      </Card>
      {unusedFields.length > 0 && (
        <Row isWrapping style={styles.chips}>
          {unusedFields.map(field => (
            <Chip
              key={field}
              label={`+ ${FIELD_LABELS[field]}`}
              onPress={() => onEditField(field)}
            />
          ))}
        </Row>
      )}
    </ImportSection>
  );
}

interface FieldRowProps {
  label: string;
  columnTitle: string;
  onPress(): void;
}

function FieldRow({ label, columnTitle, onPress }: FieldRowProps): ReactElement {
  return (
    <Touchable aria-label={`${label} column: ${columnTitle}`} style={styles.row} onPress={onPress}>
      <Text variant="label" style={styles.cell}>
        {label}
      </Text>
      <Icon icon={ArrowLeft} color="accentText" size={16} />
      <Text variant="counter" numberOfLines={2} style={styles.cell}>
        {columnTitle}
      </Text>
      <Icon icon={ChevronDown} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  cell: { flex: 1 },
  chips: { rowGap: 0 },
});
