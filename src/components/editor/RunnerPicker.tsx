import { memo, type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { Runner } from '@/domain/kit';

import { RunnerSheet } from './RunnerSheet';
import { AddRunnerTile, RUNNER_TILE_SIZE, RunnerTile } from './RunnerTiles';

/** A lower window has room for only one row of runners above the grid. */
const MIN_WRAPPING_WINDOW_HEIGHT = 740;
const VISIBLE_ROW_COUNT = 2.4;

interface RunnerPickerProps {
  runners: readonly Runner[];
  selectedRunnerId: string;
  onSelect(runnerId: string): void;
}

export const RunnerPicker = memo(function RunnerPicker({
  runners,
  selectedRunnerId,
  onSelect,
}: RunnerPickerProps): ReactElement {
  const isWrapping = useWindowDimensions().height >= MIN_WRAPPING_WINDOW_HEIGHT;
  const [sheet, setSheet] = useState<{ runner?: Runner } | null>(null);
  return (
    <>
      <ScrollView
        horizontal={!isWrapping}
        style={styles.viewport}
        contentContainerStyle={isWrapping && styles.wrapping}
      >
        {runners.map(runner => (
          <RunnerTile
            key={runner.id}
            runner={runner}
            role="radio"
            aria-label={`Runner ${runner.code}`}
            aria-checked={runner.id === selectedRunnerId}
            onPress={() => onSelect(runner.id)}
            onLongPress={() => setSheet({ runner })}
          />
        ))}
        <AddRunnerTile onPress={() => setSheet({})} />
      </ScrollView>
      {sheet && (
        <RunnerSheet runner={sheet.runner} onSaved={onSelect} onDismiss={() => setSheet(null)} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, flexShrink: 0, maxHeight: VISIBLE_ROW_COUNT * RUNNER_TILE_SIZE },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap' },
});
