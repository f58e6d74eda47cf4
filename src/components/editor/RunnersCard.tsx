import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Text } from '@/components/common/Text';
import type { Runner } from '@/domain/kit';
import { useDraft } from '@/stores/useKitDraftStore';
import { SPACING } from '@/theme/metrics';

import { RunnerSheet } from './RunnerSheet';
import { AddRunnerTile, RunnerTile } from './RunnerTiles';

export function RunnersCard(): ReactElement {
  const runners = useDraft(draft => draft.runners);
  const [sheet, setSheet] = useState<{ runner?: Runner } | null>(null);
  return (
    <>
      <SectionTitle title="Runners" detail={runners.length > 0 ? `${runners.length}` : undefined} />
      <Card style={styles.card}>
        {runners.map(runner => (
          <RunnerTile
            key={runner.id}
            runner={runner}
            aria-label={`Edit runner ${runner.code}`}
            onPress={() => setSheet({ runner })}
          />
        ))}
        <AddRunnerTile onPress={() => setSheet({})} />
        {runners.length === 0 && (
          <Text variant="detail" color="textSecondary" style={styles.hint}>
            Add each plastic frame by the letter on its tag.
          </Text>
        )}
      </Card>
      {sheet && <RunnerSheet runner={sheet.runner} onDismiss={() => setSheet(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 2,
    padding: SPACING.sm,
  },
  hint: { flex: 1, paddingHorizontal: SPACING.sm },
});
