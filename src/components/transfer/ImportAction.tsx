import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import { PrimaryButton } from '@/components/common/PrimaryButton';
import { formatCount } from '@/domain/formatText';

import { askDateOrder } from './dateOrder';
import type { PreviewProps } from './ImportOverview';

/** Leads to the question that is still open, and then imports. */
export function ImportAction({ preview, onEditField }: PreviewProps): ReactElement {
  const { entries, ambiguousDate } = preview.parsed;
  if (entries.length === 0) {
    return (
      <PrimaryButton
        label="Choose name column"
        icon={Columns3}
        onPress={() => onEditField('name')}
      />
    );
  }
  if (ambiguousDate !== null && preview.options.dateOrder === undefined) {
    return (
      <PrimaryButton
        label="Choose date order"
        icon={CalendarDays}
        onPress={() => void askDateOrder(preview, ambiguousDate)}
      />
    );
  }
  const suffix = preview.csv.lastImportedAt === null ? '' : ' again';
  return (
    <PrimaryButton
      label={`Import ${formatCount(entries.length, 'kit')}${suffix}`}
      icon={Download}
      onPress={preview.importKits}
    />
  );
}
