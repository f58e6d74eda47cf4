import type { LucideIcon } from 'lucide-react-native';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import Puzzle from 'lucide-react-native/icons/puzzle';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { Sheet } from '@/components/overlay/Sheet';
import { SORT_ORDERS, type SortOrder } from '@/domain/collection/sortBuilds';
import { SPACING, TOUCH_TARGET } from '@/theme/metrics';

const SORT_OPTIONS: Record<SortOrder, { label: string; icon: LucideIcon }> = {
  newest: { label: 'Newest first', icon: CalendarArrowDown },
  oldest: { label: 'Oldest first', icon: CalendarArrowUp },
  name: { label: 'Name', icon: ArrowDownAZ },
  grade: { label: 'Grade', icon: Layers },
  totalQuantity: { label: 'Most parts', icon: Puzzle },
};

export interface SortProps {
  sortOrder: SortOrder;
  onSort(sortOrder: SortOrder): void;
}

/** Heads a list with a `summary` of its content, and the button that changes its order. */
export function SortBar({
  summary,
  sortOrder,
  onSort,
}: SortProps & { summary: string }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { label } = SORT_OPTIONS[sortOrder];
  return (
    <Row>
      <Text
        aria-live="polite"
        variant="detail"
        color="textSecondary"
        isCompact
        style={styles.summary}
      >
        {summary}
      </Text>
      <Touchable
        aria-label={`Sort: ${label}`}
        style={styles.button}
        onPress={() => setIsSheetOpen(true)}
      >
        <Icon icon={ArrowUpDown} size={15} />
        <Text variant="label" isCompact>
          {label}
        </Text>
      </Touchable>
      {isSheetOpen && (
        <Sheet title="Sort by" onDismiss={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label="Sort by" style={styles.options}>
            {SORT_ORDERS.map(option => (
              <ListRow
                key={option}
                {...SORT_OPTIONS[option]}
                role="radio"
                aria-checked={option === sortOrder}
                accessory={option === sortOrder && <Icon icon={Check} color="accentText" />}
                onPress={() => {
                  setIsSheetOpen(false);
                  onSort(option);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, paddingLeft: SPACING.xs },
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.xs,
  },
  options: { marginHorizontal: -SPACING.md },
});
