import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SEGMENT_LABELS, SEGMENTS } from '@/domain/collection/segments';
import type { CollectionField } from '@/domain/collectionCsv/readCollectionTable';
import { formatCount, formatDate } from '@/domain/formatText';
import type { CollectionImport } from '@/hooks/useCollectionImport';
import { SPACING } from '@/theme/metrics';

import { ColumnChoices } from './ColumnChoices';
import { askDateOrder, DATE_ORDER_LABELS } from './dateOrder';
import { GradeChoicesCard } from './GradeChoicesCard';
import { ImportSection } from './ImportSection';
import { ImportSummary } from './ImportSummary';
import { RowProblems } from './RowProblems';

export interface PreviewProps {
  preview: CollectionImport;
  onEditField(field: CollectionField): void;
}

/** Everything above the list of kits. */
export function ImportOverview({ preview, onEditField }: PreviewProps): ReactElement {
  const { csv, parsed } = preview;
  return (
    <View style={styles.overview}>
      <ImportSummary preview={preview} />
      {csv.lastImportedAt !== null && (
        <Banner
          tone="warning"
          icon={Copy}
          message={`You already imported this file on ${formatDate(csv.lastImportedAt)}. Importing it again adds every kit once more.`}
        />
      )}
      <DateOrderBanner preview={preview} />
      <ColumnChoices preview={preview} onEditField={onEditField} />
      <SegmentChoice preview={preview} />
      <GradeChoicesCard preview={preview} />
      <RowProblems parsed={parsed} />
      {parsed.entries.length > 0 && (
        <ImportSection title="Kits" hint="Select kits to set their grade together." />
      )}
    </View>
  );
}

function DateOrderBanner({ preview }: Pick<PreviewProps, 'preview'>): ReactElement | null {
  const { ambiguousDate } = preview.parsed;
  const { dateOrder } = preview.options;
  if (ambiguousDate === null) return null;
  return (
    <Banner
      tone={dateOrder ? 'info' : 'warning'}
      icon={CalendarDays}
      message={
        dateOrder
          ? `${DATE_ORDER_LABELS[dateOrder]} in dates like ${ambiguousDate}.`
          : `Does the day or the month come first in ${ambiguousDate}?`
      }
      action={{
        label: dateOrder ? 'Change' : 'Choose',
        onPress: () => void askDateOrder(preview, ambiguousDate),
      }}
    />
  );
}

function SegmentChoice({ preview }: Pick<PreviewProps, 'preview'>): ReactElement | null {
  const { entries } = preview.parsed;
  const statelessCount = useMemo(
    () => entries.filter(entry => entry.state === null).length,
    [entries],
  );
  if (statelessCount === 0) return null;
  const hint =
    statelessCount < entries.length
      ? `For ${formatCount(statelessCount, 'kit')} without a status. The others keep their own.`
      : undefined;
  return (
    <ImportSection title="Add to" hint={hint}>
      <SegmentedControl
        segments={SEGMENTS.map(value => ({ value, label: SEGMENT_LABELS[value] }))}
        selectedValue={preview.segment}
        onSelect={preview.setSegment}
      />
    </ImportSection>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
