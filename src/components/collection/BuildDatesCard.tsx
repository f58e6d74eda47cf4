import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { Fragment, type ReactElement, useState } from 'react';

import { Button } from '@/components/common/Button';
import { Card, Divider } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/overlay/Sheet';
import type { BuildSummary } from '@/domain/buildSummary';
import {
  type BuildDateField,
  getAllowedRange,
  getDateFields,
} from '@/domain/collection/buildDates';
import { formatDate } from '@/domain/formatText';
import { useCorrectBuildDate } from '@/hooks/useKitDetails';

import { MonthCalendar } from './MonthCalendar';

const DATE_ROWS = {
  startedAt: { label: 'Start date', icon: CalendarDays },
  completedAt: { label: 'Completion date', icon: CalendarCheck },
};

/** Lists the dates that the build has in its state. Each opens a calendar that corrects it. */
export function BuildDatesCard({ build }: { build: BuildSummary }): ReactElement | null {
  const [editedField, setEditedField] = useState<BuildDateField | null>(null);
  const correctDate = useCorrectBuildDate(build.buildId);
  const fields = getDateFields(build);
  if (fields.length === 0) return null;

  return (
    <Card>
      {fields.map((field, index) => (
        <Fragment key={field}>
          {index > 0 && <Divider />}
          <ListRow
            {...DATE_ROWS[field]}
            description={build[field] === null ? 'Unknown' : formatDate(build[field])}
            onPress={() => setEditedField(field)}
          />
        </Fragment>
      ))}
      {editedField && (
        <DateSheet
          build={build}
          field={editedField}
          onDismiss={() => setEditedField(null)}
          onSelect={day => {
            setEditedField(null);
            correctDate({ field: editedField, day });
          }}
        />
      )}
    </Card>
  );
}

interface DateSheetProps {
  build: BuildSummary;
  field: BuildDateField;
  onSelect(day: Date | null): void;
  onDismiss(): void;
}

function DateSheet({ build, field, onSelect, onDismiss }: DateSheetProps): ReactElement {
  const timestamp = build[field];
  return (
    <Sheet title={DATE_ROWS[field].label} onDismiss={onDismiss}>
      <MonthCalendar
        selectedDay={timestamp === null ? null : new Date(timestamp)}
        allowedRange={getAllowedRange(build, field, new Date())}
        onSelect={onSelect}
      />
      <Button label="I don’t know the date" onPress={() => onSelect(null)} />
    </Sheet>
  );
}
