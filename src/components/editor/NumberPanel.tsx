import { type ReactElement, useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chip } from '@/components/common/Chip';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { SheetHandle } from '@/components/overlay/Sheet';
import type { DraftSection, PartKey } from '@/domain/kitDraft/kitDraft';
import { addParts, getNumbersUsedElsewhere } from '@/domain/kitDraft/partEdits';
import { useServices } from '@/hooks/useServices';
import { editDraft, useDraft } from '@/stores/useKitDraftStore';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { MIN_GRID_WIDTH, NumberGrid } from './NumberGrid';
import { RunnerPicker } from './RunnerPicker';

interface NumberPanelProps {
  section: DraftSection;
  isDoubling: boolean;
  onToggleDoubling(): void;
  onEditPart(partKey: PartKey): void;
}

/** The docked panel of the section editor: choose a runner, then tap its numbers. */
export function NumberPanel({
  section,
  isDoubling,
  onToggleDoubling,
  onEditPart,
}: NumberPanelProps): ReactElement | null {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const spareWidth = useWindowDimensions().width - MIN_GRID_WIDTH;
  const runners = useDraft(draft => draft.runners);
  const [selectedRunnerId, setSelectedRunnerId] = useState<string>();
  const [isExpanded, setIsExpanded] = useState(true);
  const runner = runners.find(({ id }) => id === selectedRunnerId) ?? runners[0];
  const selectRunner = useCallback((runnerId: string) => {
    setSelectedRunnerId(runnerId);
    setIsExpanded(true);
  }, []);
  if (!runner) return null;

  return (
    <View
      style={[
        styles.panel,
        { paddingHorizontal: Math.min(SPACING.md, spareWidth / 2), paddingBottom: bottom },
      ]}
    >
      <Touchable
        aria-label={isExpanded ? 'Hide numbers' : 'Show numbers'}
        hitSlop={{ top: SPACING.lg }}
        style={styles.handle}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <SheetHandle />
      </Touchable>
      <RunnerPicker runners={runners} selectedRunnerId={runner.id} onSelect={selectRunner} />
      <Row style={styles.titleRow}>
        <Text variant="heading" aria-live="polite" numberOfLines={2} isCompact style={styles.title}>
          {`Tap the numbers on runner ${runner.code}`}
        </Text>
        <Chip
          role="checkbox"
          label="Build two"
          isSelected={isDoubling}
          onPress={onToggleDoubling}
        />
      </Row>
      {isExpanded && (
        <RunnerNumbers
          section={section}
          runnerId={runner.id}
          quantityMultiplier={isDoubling ? 2 : 1}
          onEditPart={onEditPart}
        />
      )}
    </View>
  );
}

interface RunnerNumbersProps extends Pick<NumberPanelProps, 'section' | 'onEditPart'> {
  runnerId: string;
  quantityMultiplier: number;
}

function RunnerNumbers(props: RunnerNumbersProps): ReactElement {
  const { section, runnerId } = props;
  const { device } = useServices();
  const sections = useDraft(draft => draft.sections);
  const runnerParts = section.parts.filter(part => part.runnerId === runnerId);

  // The handlers read the props through a ref, so that the 99 memoized cells keep theirs.
  const latestProps = useRef(props);
  useLayoutEffect(() => {
    latestProps.current = props;
  });
  const addNumber = useCallback(
    (number: number) => {
      const { current } = latestProps;
      const part = { runnerId: current.runnerId, number, quantity: current.quantityMultiplier };
      if (editDraft(draft => addParts(draft, current.section.id, [part]))) device.playLightHaptic();
    },
    [device],
  );
  const editNumber = useCallback((number: number) => {
    latestProps.current.onEditPart({ runnerId: latestProps.current.runnerId, number });
  }, []);

  return (
    <NumberGrid
      quantitiesByNumber={new Map(runnerParts.map(part => [part.number, part.quantity]))}
      numbersUsedElsewhere={getNumbersUsedElsewhere(sections, section.id, runnerId)}
      onAdd={addNumber}
      onEdit={editNumber}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    maxHeight: '68%',
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.surface,
    boxShadow: `0 -4px 16px ${colors.shadow}`,
  },
  handle: { height: SPACING.xl },
  titleRow: { minHeight: 52, paddingHorizontal: SPACING.xs },
  title: { flex: 1 },
}));
