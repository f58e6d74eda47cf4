import {
  addDays,
  addMonths,
  clamp,
  format,
  isSameDay,
  isSameMonth,
  isToday,
  startOfISOWeek,
  startOfMonth,
} from 'date-fns';
import { range } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { type DateRange, isDayInRange } from '@/domain/collection/buildDates';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;
/** Every month takes as many rows as the longest, so that the buttons stay under the finger. */
const WEEK_COUNT = 6;

interface MonthCalendarProps {
  selectedDay: Date | null;
  allowedRange: DateRange;
  onSelect(day: Date): void;
}

export function MonthCalendar({
  selectedDay,
  allowedRange,
  onSelect,
}: MonthCalendarProps): ReactElement {
  const styles = useStyles();
  const [month, setMonth] = useState(() => clamp(selectedDay ?? allowedRange.end, allowedRange));
  const firstDay = startOfISOWeek(startOfMonth(month));
  const getWeekDays = (weekIndex: number): Date[] =>
    range(DAYS_PER_WEEK).map(dayIndex => addDays(firstDay, weekIndex * DAYS_PER_WEEK + dayIndex));

  function renderStepButton(label: string, icon: LucideIcon, monthCount: number): ReactElement {
    const targetMonth = clamp(addMonths(month, monthCount), allowedRange);
    return (
      <IconButton
        label={label}
        icon={icon}
        disabled={isSameMonth(targetMonth, month)}
        onPress={() => setMonth(targetMonth)}
      />
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        {renderStepButton('Previous year', ChevronsLeft, -MONTHS_PER_YEAR)}
        {renderStepButton('Previous month', ChevronLeft, -1)}
        <Text aria-live="polite" variant="heading" isCentered isCompact style={styles.fill}>
          {format(month, 'MMM yyyy')}
        </Text>
        {renderStepButton('Next month', ChevronRight, 1)}
        {renderStepButton('Next year', ChevronsRight, MONTHS_PER_YEAR)}
      </View>
      <View aria-hidden style={styles.week}>
        {getWeekDays(0).map(day => (
          <Text
            key={day.getDay()}
            variant="caption"
            color="textSecondary"
            isCentered
            isCompact
            style={styles.fill}
          >
            {format(day, 'EEE')}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={format(month, 'MMMM yyyy')}>
        {range(WEEK_COUNT).map(weekIndex => (
          <View key={weekIndex} style={styles.week}>
            {getWeekDays(weekIndex).map(day =>
              isSameMonth(day, month) ? (
                <DayButton
                  key={day.getTime()}
                  day={day}
                  isSelected={selectedDay !== null && isSameDay(day, selectedDay)}
                  disabled={!isDayInRange(day, allowedRange)}
                  onPress={() => onSelect(day)}
                />
              ) : (
                <View key={day.getTime()} style={styles.cell} />
              ),
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

interface DayButtonProps {
  day: Date;
  isSelected: boolean;
  disabled: boolean;
  onPress(): void;
}

function DayButton({ day, isSelected, ...props }: DayButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={format(day, 'd MMMM yyyy')}
      aria-checked={isSelected}
      style={styles.cell}
      {...props}
    >
      <View style={[styles.day, isToday(day) && styles.today, isSelected && styles.selectedDay]}>
        <Text
          variant={props.disabled ? 'body' : 'subheading'}
          color={isSelected ? 'onAccent' : 'text'}
          isCompact
        >
          {day.getDate()}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Seven touch targets need more than a sheet's content width on the smallest phone.
  calendar: { gap: SPACING.xs, marginHorizontal: -SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingTop: 0 },
  fill: { flex: 1 },
  week: { flexDirection: 'row' },
  cell: { flex: 1, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  day: {
    width: 40,
    height: 40,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  today: { borderWidth: 1, borderColor: colors.accent },
  selectedDay: { backgroundColor: colors.accent },
}));
