import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value extends string> {
  value: Value;
  label: string;
  count?: number;
}

interface SegmentedControlProps<Value extends string> {
  segments: readonly Segment<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {segments.map(({ value, label, count }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            style={styles.target}
            onPress={() => onSelect(value)}
          >
            <View collapsable={false} style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                isCentered
                isCompact
              >
                {label}
                {count !== undefined && (
                  <Text
                    variant="label"
                    color={isSelected ? 'accentText' : 'textSecondary'}
                    isCompact
                  >
                    {` ${count}`}
                  </Text>
                )}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.xl, backgroundColor: colors.track },
  target: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.xl,
  },
  selected: { backgroundColor: colors.surface, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
