import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { Sheet } from '@/components/overlay/Sheet';
import { formatCount } from '@/domain/formatText';
import type { IndexedSection } from '@/domain/partIndex';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

interface SectionSelectorProps {
  sections: IndexedSection[];
  selected: IndexedSection;
  onSelect(section: IndexedSection): void;
}

export function SectionSelector({
  sections,
  selected,
  onSelect,
}: SectionSelectorProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`Section: ${selected.name}`}
        style={styles.field}
        onPress={() => setIsOpen(true)}
      >
        <Text color="textSecondary" isCompact>
          Section
        </Text>
        <Text variant="subheading" numberOfLines={1} isCompact style={styles.name}>
          {selected.name}
        </Text>
        <Icon icon={ChevronDown} color="textSecondary" />
      </Touchable>
      {isOpen && (
        <Sheet title="Choose the section" isFullHeight onDismiss={() => setIsOpen(false)}>
          <FlashList
            data={sections}
            keyExtractor={section => section.id}
            contentContainerStyle={styles.list}
            renderItem={({ item: section }) => (
              <ListRow
                role="radio"
                aria-checked={section === selected}
                label={section.name}
                description={formatCount(section.entries.length, 'part')}
                accessory={section === selected && <Icon icon={Check} color="accentText" />}
                onPress={() => {
                  setIsOpen(false);
                  if (section !== selected) onSelect(section);
                }}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  name: { flex: 1 },
  list: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.base },
}));
